import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { FC, ReactElement } from 'react';
import { useAppSelector } from '../hooks/useStore';
import { selectIsAdmin } from '../redux/account/selectors';
import { FacilitiesScreen } from '../screens/facilities/FacilitiesScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { OpenTasksScreen } from '../screens/openTasks/OpenTasksScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import type { TabRoutes } from '../types/routes';
import { TabDock } from './TabDock';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderDock = (props: BottomTabBarProps): ReactElement => (
  <TabDock {...props} />
);

export const Tabs: FC = () => {
  const isAdmin = useAppSelector(selectIsAdmin);
  return (
    <Tab.Navigator tabBar={renderDock} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Facilities" component={FacilitiesScreen} />
      {isAdmin && (
        <>
          <Tab.Screen name="Reports" component={ReportsScreen} />
          <Tab.Screen name="OpenTasks" component={OpenTasksScreen} />
          <Tab.Screen name="Setup" component={SetupScreen} />
        </>
      )}
    </Tab.Navigator>
  );
};
