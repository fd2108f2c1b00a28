import { parse } from 'csv-parse/sync';
import { server } from './server';

/** The export's response, with its body still unread. */
export function download({ owner }, query = {}, headers = {}) {
  const search = new URLSearchParams({
    format: 'csv',
    timeZone: 'UTC',
    ...query,
  });
  return fetch(`${server.url}/reports?${search}`, {
    headers: { authorization: `Bearer ${owner.token}`, ...headers },
  });
}

/** Unlike `response.text()`, this keeps the byte-order mark. */
export async function exportedText(site, query = {}) {
  const response = await download(site, query);
  return Buffer.from(await response.arrayBuffer()).toString();
}

export const rowsIn = csv => parse(csv, { bom: true, columns: true });

export const exportedRows = async (site, query = {}) =>
  rowsIn(await exportedText(site, query));

export const exportedIds = async (site, query = {}) =>
  (await exportedRows(site, query)).map(row => row.reportId);
