import { Readable } from 'node:stream';
import type { ReportQuery } from '@doorpost/domain';
import { stringify, type Options } from 'csv-stringify/sync';
import type { Database } from '../db/connect';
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
  db: Database,
  orgId: string,
  query: ReportQuery,
): Readable {
  const batches = batchesInOrder(db, orgId, query);
  return Readable.from(toCsv(batches, query.timeZone), { objectMode: false });
}

/** Only the last piece ends a line, so that the phone can tell a cut-off file from a whole one. */
async function* toCsv(
  batches: AsyncIterable<ExportedReport[]>,
  timeZone?: string,
): AsyncGenerator<string> {
  const localTime = localTimeFormat(timeZone);
  // Excel needs the byte-order mark to read UTF-8.
  yield stringify([COLUMNS], { ...FORMAT, bom: true });
  for await (const batch of batches) {
    const rows = batch.flatMap(report => {
      const { id, customer, facility, caretaker } = report;
      const [date, time] = localTime.format(report.submittedAt).split(' ');
      const visit = [id, date, time, customer, facility, caretaker];
      return report.items.map(item => [...visit, ...item]);
    });
    yield CRLF + stringify(rows, FORMAT);
  }
  yield CRLF;
}
