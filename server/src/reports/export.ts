import { Readable } from 'node:stream';
import type { ReportQuery } from '@doorpost/domain';
import { stringify, type Options } from 'csv-stringify/sync';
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

const CRLF = '\r\n';

const FORMAT: Options = {
  quoted: true,
  quoted_empty: true,
  record_delimiter: CRLF,
  eof: false,
  escape_formulas: true,
};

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
  // Excel needs the byte-order mark to read UTF-8.
  yield Buffer.from(stringify([COLUMNS], { ...FORMAT, bom: true }));
  for await (const batch of batches) {
    // As bytes, since text that waits here for the reader would pile up as long-lived garbage.
    yield Buffer.from(
      batch.map(report => CRLF + linesOf(report, localTime)).join(''),
    );
  }
  yield Buffer.from(CRLF);
}

function linesOf(
  report: ExportedReport,
  localTime: Intl.DateTimeFormat,
): string {
  const { id, customer, facility, caretaker, items } = report;
  const [date, time] = localTime.format(report.submitted).split(' ');
  const visit = [id, date, time, customer, facility, caretaker];
  const rows = items.map(item => [...visit, ...item]);
  return stringify(rows, FORMAT);
}
