import { text } from 'node:stream/consumers';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { download, exportedIds, rowsIn } from '../../test/csv';
import {
  aTransactionLocking,
  failTheWaitingQuery,
  untilQueriesWait,
} from '../../test/locks';
import {
  aSite,
  idsOf,
  manyReports,
  newestFirst,
  withAnotherCaretaker,
  withAnotherCustomer,
} from '../../test/reports';
import { server, useServer } from '../../test/server';
import { exportReports } from './export';
import { REPORTS_PER_BATCH } from './exportBatches';

useServer();

let site, ofAnna, ofZoe;
beforeAll(async () => {
  site = await aSite({ customerName: 'anna', caretakerName: 'anna' });
  const zoe = await withAnotherCaretaker(
    await withAnotherCustomer(site, 'Zoe'),
    'Zoe',
  );
  ofAnna = await manyReports(site, REPORTS_PER_BATCH + 2);
  ofZoe = await manyReports(zoe, 4);
});

const connectionsInUse = () => server.pool.totalCount - server.pool.idleCount;

const anExport = (query = {}) =>
  exportReports(server, site.owner.orgId, {
    sort: 'date',
    order: 'asc',
    timeZone: 'UTC',
    ...query,
  });

/** An export whose reader has stopped after the header and the first batch. */
async function aStalledExport(query = {}) {
  const pieces = anExport(query)[Symbol.asyncIterator]();
  onTestFinished(() => pieces.return());
  const start = `${(await pieces.next()).value}${(await pieces.next()).value}`;
  return { readAll: async () => start + (await text(pieces)) };
}

describe('an export of several batches', () => {
  it.each(['asc', 'desc'])('holds the whole list by date, %s', async order => {
    const ids = idsOf(newestFirst([...ofAnna, ...ofZoe]));

    expect(await exportedIds(site, { order })).toEqual(
      order === 'desc' ? ids : ids.reverse(),
    );
  });

  it.each(['customer', 'caretaker'])(
    'holds the whole list by %s',
    async sort => {
      expect(await exportedIds(site, { sort, order: 'asc' })).toEqual(
        idsOf([...ofAnna, ...ofZoe]),
      );
    },
  );

  it.each(['customer', 'caretaker'])(
    'holds the whole list by %s, descending',
    async sort => {
      expect(await exportedIds(site, { sort, order: 'desc' })).toEqual(
        idsOf([...ofZoe, ...ofAnna]),
      );
    },
  );

  it('skips and repeats nothing when a customer is renamed halfway', async () => {
    const rename = name =>
      site.owner.patch(`/customers/${site.customer.id}`, { name });
    const stalled = await aStalledExport({ sort: 'customer' });
    onTestFinished(() => rename('anna'));

    await rename('Zorro');

    const ids = rowsIn(await stalled.readAll()).map(row => row.reportId);
    expect(ids).toEqual(idsOf([...ofAnna, ...ofZoe]));
  });
});

describe('a download', () => {
  it('that stalls holds no connection, however many do so', async () => {
    const readers = server.pool.options.max + 5;

    await Promise.all(Array.from({ length: readers }, () => aStalledExport()));

    await expect.poll(connectionsInUse, { timeout: 30_000 }).toBe(0);
  });

  it('that breaks off frees its connection', async () => {
    const holdUp = await aTransactionLocking('task_entries');
    const response = await download(site);
    await untilQueriesWait();

    await response.body.cancel();
    await holdUp.commit().execute();

    await expect.poll(connectionsInUse, { timeout: 30_000 }).toBe(0);
  });

  it('ends a line only with its last piece', async () => {
    const endsLine = piece => String(piece).endsWith('\r\n');

    const pieces = await anExport().toArray();

    expect(pieces.findIndex(endsLine)).toBe(pieces.length - 1);
  });

  it.each(['gzip', 'identity'])(
    'as %s is aborted, not ended, when the database fails',
    async encoding => {
      await aTransactionLocking('task_entries');
      const response = await download(
        site,
        {},
        { 'accept-encoding': encoding },
      );

      await failTheWaitingQuery();

      await expect(response.text()).rejects.toThrow('terminated');
    },
  );
});
