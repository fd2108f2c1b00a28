import { CustomerFormScreen } from '../screens/setup/CustomerFormScreen';
import { InviteUserScreen } from '../screens/setup/InviteUserScreen';
import { ReorderScreen } from '../screens/setup/ReorderScreen';
import { TaskFormScreen } from '../screens/setup/TaskFormScreen';
import { TaskGroupFormScreen } from '../screens/setup/TaskGroupFormScreen';
import { TaskGroupScreen } from '../screens/setup/TaskGroupScreen';
import { UserFormScreen } from '../screens/setup/UserFormScreen';
import { Stack } from './stack';

export const setupScreens = (
  <>
    <Stack.Screen name="CustomerForm" component={CustomerFormScreen} />
    <Stack.Screen name="TaskGroup" component={TaskGroupScreen} />
    <Stack.Screen name="TaskGroupForm" component={TaskGroupFormScreen} />
    <Stack.Screen name="TaskForm" component={TaskFormScreen} />
    <Stack.Screen name="Reorder" component={ReorderScreen} />
    <Stack.Screen name="InviteUser" component={InviteUserScreen} />
    <Stack.Screen name="UserForm" component={UserFormScreen} />
  </>
);
