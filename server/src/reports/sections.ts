import type { ReportQuery } from '@doorpost/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../db/connect';
import type { Tables } from '../db/tables';
import type { PageEnd } from './pageCursor';

/** A list that is sorted by name has a section for each customer, or for each caretaker. */
interface Section {
  id: string;
  name: string;
}

export function sectionsInOrder(
  db: Database,
  orgId: string,
  { sort, order, customerId, userId }: ReportQuery,
  from?: PageEnd,
): SelectQueryBuilder<Tables & { named: Section }, 'named', Section> {
  const customers = db
    .selectFrom('customers')
    .select(['id', 'name'])
    .where(eb => eb.and({ orgId, id: customerId }));
  const caretakers = db
    .selectFrom('users')
    .select(['id', 'displayName as name'])
    .where(eb => eb.and({ orgId, id: userId }));
  const sections = db
    .selectFrom(
      sort === 'customer' ? customers.as('named') : caretakers.as('named'),
    )
    .select(['id', 'name'])
    .orderBy('name', order)
    .orderBy('id', order);
  if (!from) {
    return sections;
  }
  return sections.where(({ eb, refTuple, tuple }) =>
    eb(
      refTuple('name', 'id'),
      order === 'asc' ? '>=' : '<=',
      tuple(from.sectionName, from.sectionId),
    ),
  );
}
