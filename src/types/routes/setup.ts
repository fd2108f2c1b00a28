import type {
  Customer,
  TaskDefinition,
  TaskGroup,
  User,
} from '@doorpost/domain';

/** As the server's routes name them. */
export type SetupList = 'customers' | 'task-groups' | 'tasks';

/** A form gets its row as it stood, so that a sync never changes what is being typed. */
export type SetupRoutes = {
  CustomerForm: { customer: Customer } | undefined;
  TaskGroup: { groupId: string };
  TaskGroupForm: { group: TaskGroup } | undefined;
  TaskForm: { groupId: string; task?: TaskDefinition };
  Reorder: {
    list: SetupList;
    title: string;
    rows: { id: string; name: string }[];
  };
  InviteUser: undefined;
  UserForm: { user: User };
};
