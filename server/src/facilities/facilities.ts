import type { Facility, FacilityChange } from '@doorpost/domain';
import { Refusal } from '../http/refusal';
import { requireLiveRow, type Edit } from '../setup/syncedRows';

const COLUMNS = [
  'id',
  'customerId',
  'name',
  'nfcUid',
  'latitude',
  'longitude',
  'address',
] as const;

/** A replay gets the stored facility and changes nothing, even if it has been edited or deleted since. */
export async function registerFacility(
  edit: Edit,
  facility: Facility,
  createdBy: string,
): Promise<Facility> {
  const { trx, orgId, changeNo } = edit;
  const stored = await trx
    .selectFrom('facilities')
    .select(COLUMNS)
    .where(eb => eb.and({ orgId, id: facility.id }))
    .executeTakeFirst();
  if (stored) {
    return stored;
  }
  await requireFreeTag(edit, facility.id, facility.nfcUid);
  await requireLiveRow(edit, 'customers', facility.customerId);
  await trx
    .insertInto('facilities')
    .values({ ...facility, orgId, createdBy, changeNo })
    .execute();
  await recordTag(edit, facility.id, facility.nfcUid);
  return facility;
}

export async function changeFacility(
  edit: Edit,
  id: string,
  change: FacilityChange,
): Promise<Facility> {
  const { trx, orgId, changeNo } = edit;
  await requireLiveRow(edit, 'facilities', id);
  if (change.customerId) {
    await requireLiveRow(edit, 'customers', change.customerId);
  }
  if (change.nfcUid) {
    await requireFreeTag(edit, id, change.nfcUid);
    await recordTag(edit, id, change.nfcUid);
  }
  return trx
    .updateTable('facilities')
    .set({ ...change, changeNo })
    .where(eb => eb.and({ orgId, id }))
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

/** A unique index refuses a second holder too, but cannot name the first. */
async function requireFreeTag(
  { trx, orgId }: Edit,
  facilityId: string,
  nfcUid: string,
): Promise<void> {
  const holder = await trx
    .selectFrom('facilities')
    .select(['id', 'name', 'customerId'])
    .where(eb => eb.and({ orgId, nfcUid }))
    .where('deletedAt', 'is', null)
    .where('id', '<>', facilityId)
    .executeTakeFirst();
  if (holder) {
    throw new Refusal(409, {
      code: 'tag_in_use',
      message: `This tag already belongs to ${holder.name}.`,
      facility: holder,
    });
  }
}

async function recordTag(
  { trx, orgId }: Edit,
  facilityId: string,
  nfcUid: string,
): Promise<void> {
  await trx
    .insertInto('facilityTags')
    .values({ orgId, facilityId, nfcUid })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
