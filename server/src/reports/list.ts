import type { ReportPage, ReportQuery } from '@doorpost/domain';
import { sql } from 'kysely';
import type { Database } from '../db/connect';
import { byDate, matchingReports } from './filter';
import { readCursor, writeCursor, type PageEnd } from './pageCursor';
import { readRevision } from './revision';
import { sectionsInOrder } from './sections';
import { toSummary, withNames, type NamedReports } from './summary';

export const PAGE_SIZE = 50;
// The extra row tells whether another page follows.
const ROWS_TO_READ = PAGE_SIZE + 1;

export async function listReports(
  db: Database,
  orgId: string,
  query: ReportQuery,
): Promise<ReportPage> {
  const after = query.cursor ? readCursor(query, query.cursor) : undefined;
  const page = query.sort === 'date' ? pageByDate : pageByName;
  const revision = await readRevision(db, orgId);
  const rows = await page(db, orgId, query, after).execute();
  const last = rows.length > PAGE_SIZE && rows[PAGE_SIZE - 1];
  return {
    items: rows.slice(0, PAGE_SIZE).map(toSummary),
    nextCursor: last ? writeCursor(query, last) : null,
    revision,
  };
}

function pageByDate(
  db: Database,
  orgId: string,
  query: ReportQuery,
  after?: PageEnd,
): NamedReports {
  const reports = byDate(matchingReports(db, orgId, query), query.order, after);
  return withNames(db, reports.limit(ROWS_TO_READ))
    .orderBy('report.submittedAt', query.order)
    .orderBy('report.id', query.order);
}

/**
 * Walks the customers or caretakers by name, and takes each one's newest reports from an index
 * until the page is full. A plain join would sort the whole history for every page.
 */
function pageByName(
  db: Database,
  orgId: string,
  query: ReportQuery,
  after?: PageEnd,
): NamedReports {
  const { sort, order } = query;
  const sections = sectionsInOrder(db, orgId, query, after);
  // Only the section in which the last page ended has been read in part.
  const resumeAt = after && {
    submittedAt: sql<Date>`case when section.id = ${after.sectionId}
      then ${after.submittedAt} else timestamptz 'infinity' end`,
    id: after.id,
  };
  const ofSection = matchingReports(db, orgId, query).where(
    sort === 'customer' ? 'customerId' : 'userId',
    '=',
    sql.ref<string>('section.id'),
  );
  const reports = db
    .selectFrom(sections.as('section'))
    .crossJoinLateral(
      byDate(ofSection, 'desc', resumeAt).limit(ROWS_TO_READ).as('newest'),
    )
    .selectAll('newest')
    .orderBy('section.name', order)
    .orderBy('section.id', order)
    .orderBy('newest.submittedAt', 'desc')
    .orderBy('newest.id', 'desc');
  return withNames(db, reports.limit(ROWS_TO_READ))
    .orderBy(sort === 'customer' ? 'customerName' : 'userName', order)
    .orderBy(sort === 'customer' ? 'customers.id' : 'users.id', order)
    .orderBy('report.submittedAt', 'desc')
    .orderBy('report.id', 'desc');
}
