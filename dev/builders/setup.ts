import type {
  Customer,
  Facility,
  TaskDefinition,
  TaskGroup,
} from '@doorpost/domain';
import { v4 as uuid } from 'uuid';
import { DOORS } from '../demo/districtDoors';
import type { Member } from './members';

export interface Task extends TaskDefinition {
  groupName: string;
}

export const newTagUid = (): string => `04${uuid().slice(-12).toUpperCase()}`;

export function addCustomer(
  admin: Member,
  name: string,
  contactName?: string,
): Promise<Customer> {
  return admin.api.post('/customers', { name, contactName });
}

export function addTaskGroup(admin: Member, name: string): Promise<TaskGroup> {
  return admin.api.post('/task-groups', { name });
}

export async function addTask(
  admin: Member,
  group: TaskGroup,
  title: string,
): Promise<Task> {
  const task = await admin.api.post<TaskDefinition>('/tasks', {
    groupId: group.id,
    title,
  });
  return { ...task, groupName: group.name };
}

/** With a tag of its own, at Linden Street 8 unless told otherwise. */
export function addFacility(
  member: Member,
  customer: Customer,
  given: Partial<Facility> & Pick<Facility, 'name'>,
): Promise<Facility> {
  return member.api.post('/facilities', {
    id: uuid(),
    customerId: customer.id,
    nfcUid: newTagUid(),
    ...DOORS[0],
    ...given,
  });
}
