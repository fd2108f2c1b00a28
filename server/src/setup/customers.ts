import type { Customer, CustomerInput } from '@doorpost/domain';
import { Refusal } from '../http/refusal';
import { lastPlace } from './sortOrder';
import { requireLiveRow, softDelete, type Edit } from './syncedRows';

const COLUMNS = ['id', 'name', 'contactName', 'sortOrder'] as const;

export async function addCustomer(
  edit: Edit,
  { id, name, contactName }: CustomerInput,
): Promise<Customer> {
  const { trx, orgId, changeNo } = edit;
  const sortOrder = await lastPlace(edit, 'customers');
  return trx
    .insertInto('customers')
    .values({
      orgId,
      id,
      name,
      contactName: contactName || null,
      sortOrder,
      changeNo,
    })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function changeCustomer(
  edit: Edit,
  id: string,
  { name, contactName }: Partial<CustomerInput>,
): Promise<Customer> {
  const { trx, orgId, changeNo } = edit;
  await requireLiveRow(edit, 'customers', id);
  return trx
    .updateTable('customers')
    .set({
      name,
      contactName: contactName === '' ? null : contactName,
      changeNo,
    })
    .where(eb => eb.and({ orgId, id }))
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function deleteCustomer(
  edit: Edit,
  id: string,
  deletedAt: Date,
): Promise<void> {
  const { count } = await edit.trx
    .selectFrom('facilities')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where(eb => eb.and({ orgId: edit.orgId, customerId: id }))
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow();
  if (count > 0) {
    throw new Refusal(409, {
      code: 'customer_has_facilities',
      message:
        count === 1
          ? 'This customer still has 1 facility. Move or delete it first.'
          : `This customer still has ${count} facilities. Move or delete them first.`,
    });
  }
  await softDelete(edit, 'customers', id, deletedAt);
}
