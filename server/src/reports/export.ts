import { Readable } from 'node:stream';
import type { ReportQuery } from '@doorpost/domain';
import type { Connection } from '../db/connect';
import { batchesInOrder, type ExportedReport } from './exportBatches';
import { localTimeFormat } from './localTime';

const COLUMNS = [
  'reportId',
  'date',
  'time',
  'customer',
  'facility',
  'caretaker',
  'group',
  'item',
  'done/qty',
  'unit',
  'comment',
];

// Excel needs it to read UTF-8.
const BYTE_ORDER_MARK = '\ufeff';
const CRLF = '\r\n';
// Spreadsheets take the full-width signs for the plain ones.
const STARTS_LIKE_A_FORMULA = /^[=+\-@\t\r＝＋－＠]/;

export function exportReports(
  connection: Connection,
  orgId: string,
  query: ReportQuery,
): Readable {
  const batches = batchesInOrder(connection, orgId, query);
  return Readable.from(toCsv(batches, query.timeZone), { objectMode: false });
}

/** Only the last piece ends a line, so that the phone can tell a cut-off file from a whole one. */
async function* toCsv(
  batches: AsyncIterable<ExportedReport[]>,
  timeZone?: string,
): AsyncGenerator<Buffer> {
  const localTime = localTimeFormat(timeZone);
  yield Buffer.from(BYTE_ORDER_MARK + quoteAll(COLUMNS));
  for await (const batch of batches) {
    // As bytes, since text that waits here for the reader would pile up as long-lived garbage.
    yield Buffer.from(
      CRLF + batch.flatMap(report => linesOf(report, localTime)).join(CRLF),
    );
  }
  yield Buffer.from(CRLF);
}

function linesOf(
  report: ExportedReport,
  localTime: Intl.DateTimeFormat,
): string[] {
  const { id, customer, facility, caretaker, items } = report;
  const dateAndTime = localTime.format(report.submitted).split(' ');
  const visit = quoteAll([id, ...dateAndTime, customer, facility, caretaker]);
  return items.map(item => `${visit},${quoteAll(item)}`);
}

function quoteAll(fields: string[]): string {
  return fields.map(quote).join(',');
}

/**
 * With every field quoted, doubling its quotes is all the escaping that CSV needs. csv-stringify
 * allocates so much for each field that a large export passes 250 MB.
 */
function quote(text: string): string {
  const guard = STARTS_LIKE_A_FORMULA.test(text) ? "'" : '';
  return `"${guard}${text.replaceAll('"', '""')}"`;
}
