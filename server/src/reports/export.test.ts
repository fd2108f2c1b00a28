import { beforeEach, describe, expect, it } from 'vitest';
import {
  download,
  exportedIds,
  exportedRows,
  exportedText,
} from '../../test/csv';
import {
  aConsumable,
  anEntry,
  aSite,
  aStoredReport,
  withAnotherCustomer,
} from '../../test/reports';
import { useServer } from '../../test/server';

useServer();

let site;
beforeEach(async () => {
  site = await aSite();
});

const HEADER =
  '\ufeff"reportId","date","time","customer","facility","caretaker","group","item","done/qty","unit","comment"\r\n';

/** A row with the text in every field that a user can type. */
async function rowWith(text) {
  const named = await aSite({ customerName: text, caretakerName: text });
  await named.owner.patch(`/facilities/${named.facility.id}`, { name: text });
  await aStoredReport(named, {
    entries: [anEntry(named, { groupName: text, title: text, comment: text })],
  });
  const [{ customer, facility, caretaker, group, item, comment }] =
    await exportedRows(named);
  return [customer, facility, caretaker, group, item, comment];
}

describe('the file', () => {
  it('has a quoted row for each task and each consumable', async () => {
    const { id } = await aStoredReport(site, {
      submittedAt: '2026-05-04T07:05:59Z',
      entries: [
        anEntry(site),
        anEntry(site, { done: false, comment: 'No key' }),
      ],
      consumables: [
        aConsumable({ quantity: 30 }),
        aConsumable({ name: 'Cable', quantity: 1.5, unit: 'm' }),
      ],
    });
    const visit = `"${id}","2026-05-04","07:05","Linden Housing","Linden Court","Mara Keller"`;

    expect(await exportedText(site)).toBe(
      HEADER +
        `${visit},"Electrical","Replace bulbs","yes","",""\r\n` +
        `${visit},"Electrical","Replace bulbs","no","","No key"\r\n` +
        `${visit},"Consumables","Bulb","30","pcs",""\r\n` +
        `${visit},"Consumables","Cable","1.5","m",""\r\n`,
    );
  });

  it('is only the header for an empty list', async () => {
    expect(await exportedText(site)).toBe(HEADER);
  });

  it('is served as CSV in UTF-8', async () => {
    const { headers } = await download(site);

    expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  });

  it.each(['date', 'customer', 'caretaker'])(
    'by %s keeps to the filter',
    async sort => {
      const { id, customerId } = await aStoredReport(site);
      await aStoredReport(await withAnotherCustomer(site));

      expect(await exportedIds(site, { sort, customerId })).toEqual([id]);
    },
  );
});

describe('a CSV library reads back', () => {
  it.each([
    'Müller',
    'The "old" wing',
    'Hall, stairs; roof',
    'One\ntwo',
    '🔧👍🏽',
    'C:\\keys\\',
    'NULL',
    '1+1=2',
  ])('%j unchanged', async text => {
    expect(await rowWith(text)).toEqual(Array(6).fill(text));
  });

  it.each(['=1+1', '+49 30 1234', '-5 °C', '@home', '＝1+1'])(
    '%j behind an apostrophe',
    async text => {
      expect(await rowWith(text)).toEqual(Array(6).fill(`'${text}`));
    },
  );
});

describe('local time', () => {
  const inBerlin = (from, to) =>
    exportedRows(site, { from, to, timeZone: 'Europe/Berlin', order: 'asc' });

  it('puts a visit at 00:30 on the 1st into the new month', async () => {
    await aStoredReport(site, { submittedAt: '2026-05-31T22:30:00Z' });

    expect(await inBerlin('2026-05-01', '2026-05-31')).toEqual([]);
    expect(await inBerlin('2026-06-01', '2026-06-30')).toMatchObject([
      { date: '2026-06-01', time: '00:30' },
    ]);
  });

  it.each([
    [
      '2026-03-29',
      ['00:00:00+01:00', '01:59:00+01:00', '03:00:00+02:00', '23:59:59+02:00'],
    ],
    [
      '2026-10-25',
      ['00:00:00+02:00', '02:30:00+02:00', '02:30:00+01:00', '23:59:59+01:00'],
    ],
  ])('exports the daylight-saving day %s whole', async (date, times) => {
    for (const time of times) {
      await aStoredReport(site, { submittedAt: `${date}T${time}` });
    }

    expect(await inBerlin(date, date)).toMatchObject(
      times.map(time => ({ date, time: time.slice(0, 5) })),
    );
  });
});
