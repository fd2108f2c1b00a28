import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  aConsumable,
  anEntry,
  aPlan,
  aSignature,
  aSite,
  aStoredReport,
  detailOf,
  listedIds,
  postReport,
} from '../../test/reports';
import { useServer } from '../../test/server';

useServer();

let site;
beforeEach(async () => {
  site = await aSite();
});

// Four bytes in UTF-8, two units in JavaScript and one character in PostgreSQL.
const text = length => '🔧'.repeat(length);
const times = (length, build) => Array.from({ length }, () => build());
const png = length =>
  aSignature().pngBase64.replaceAll('=', '').padEnd(length, 'A');

const entry = fields => ({ entries: [anEntry(site, fields)] });
const consumable = fields => ({ consumables: [aConsumable(fields)] });
const plan = fields => ({ plannedTasks: [aPlan(site, fields)] });
const signature = fields => ({ signature: aSignature(fields) });

describe('whatever a phone lets someone sign', () => {
  it.each([
    ['a signer’s name of 2 characters', () => signature({ signerName: 'Jo' })],
    [
      'a signer’s name of 60 characters',
      () => signature({ signerName: text(60) }),
    ],
    ['a signature of 200 KB', () => signature({ pngBase64: png(200 * 1024) })],
    ['a quantity of 0.01', () => consumable({ quantity: 0.01 })],
    ['a quantity of 9999', () => consumable({ quantity: 9999 })],
    [
      'a consumable’s name of 80 characters',
      () => consumable({ name: text(80) }),
    ],
    ['a comment of 500 characters', () => entry({ comment: text(500) })],
    [
      'a comment that looks like code',
      () => entry({ comment: '{"a\\b"}\'); NULL $1 \\u0000' }),
    ],
    ['a plan without a note', () => plan({ note: null })],
    ['a consumable and no task', () => ({ ...consumable({}), entries: [] })],
    [
      'no position',
      () => ({ deviceLat: null, deviceLng: null, deviceAccuracy: null }),
    ],
    ['half a position', () => ({ deviceLng: null })],
    [
      'two entries with one id',
      () => ({ entries: Array(2).fill(anEntry(site)) }),
    ],
    [
      'two consumables with one id',
      () => ({ consumables: Array(2).fill(aConsumable()) }),
    ],
  ])('is stored unchanged with %s', async (_, part) => {
    const sent = part();

    const report = await aStoredReport(site, sent);

    expect(await detailOf(site, report)).toMatchObject(sent);
  });

  it('fits the body limit with every list and text at its longest', async () => {
    const names = { groupName: text(120), title: text(120) };

    const response = await postReport(site, {
      entries: times(500, () =>
        anEntry(site, {
          ...names,
          comment: text(500),
          fromPlannedTaskId: randomUUID(),
        }),
      ),
      consumables: times(100, () => aConsumable({ name: text(80) })),
      plannedTasks: times(100, () => aPlan(site, { note: text(500) })),
      ...signature({ signerName: text(60), pngBase64: png(200 * 1024) }),
    });

    expect(response.status).toBe(201);
  });

  it('loses only what PostgreSQL cannot hold, and outer spaces', async () => {
    const report = await aStoredReport(
      site,
      entry({ comment: ' Hall\u0000\nand\tstairs\ud83d ' }),
    );

    const { entries } = await detailOf(site, report);

    expect(entries[0].comment).toBe('Hall\nand\tstairs');
  });

  it('may give its times with any offset', async () => {
    const report = await aStoredReport(site, {
      submittedAt: '2026-05-02T08:00:00.1239+23:00',
    });

    expect((await detailOf(site, report)).submittedAt).toBe(
      '2026-05-01T09:00:00.123Z',
    );
  });
});

describe('a report is refused, and nothing stored,', () => {
  it.each([
    ['nothing ticked', () => entry({ done: false }), /Tick at least one/],
    ['no signature', () => ({ signature: undefined }), /needs a signature/],
    [
      'a signature that is no PNG',
      () => signature({ pngBase64: 'R0lGODlh' }),
      /PNG/,
    ],
    [
      'a signature over 200 KB',
      () => signature({ pngBase64: png(200 * 1024 + 4) }),
      /200 KB/,
    ],
    [
      'a signer’s name of 1 character',
      () => signature({ signerName: text(1) }),
      /at least 2/,
    ],
    [
      'a signer’s name of 61 characters',
      () => signature({ signerName: text(61) }),
      /60/,
    ],
    ['a quantity of 0', () => consumable({ quantity: 0 }), /more than 0/],
    ['a quantity over 9999', () => consumable({ quantity: 9999.01 }), /9999/],
    [
      'a quantity with three decimals',
      () => consumable({ quantity: 0.001 }),
      /two decimals/,
    ],
    [
      'a consumable’s name of 81 characters',
      () => consumable({ name: text(81) }),
      /80/,
    ],
    ['a comment of 501 characters', () => entry({ comment: text(501) }), /500/],
    ['501 tasks', () => ({ entries: times(501, () => anEntry(site)) }), /500/],
    [
      '101 consumables',
      () => ({ consumables: times(101, aConsumable) }),
      /100/,
    ],
    [
      '101 plans',
      () => ({ plannedTasks: times(101, () => aPlan(site)) }),
      /100/,
    ],
  ])('with %s', async (_, part, reason) => {
    const { status, body } = await postReport(site, part());

    expect(status).toBe(400);
    expect(body.message).toMatch(reason);
    expect(await listedIds(site)).toEqual([]);
  });

  it('in the name of a colleague', async () => {
    const response = await postReport(site, { userId: site.owner.id });

    expect(response.status).toBe(403);
    expect(await listedIds(site)).toEqual([]);
  });

  it.each([
    ['facility', 'facility', facilityId => ({ facilityId })],
    ['customer', 'customer', customerId => ({ customerId })],
    [
      'task in an entry',
      'task',
      taskDefinitionId => entry({ taskDefinitionId }),
    ],
    ['task in a plan', 'task', taskDefinitionId => plan({ taskDefinitionId })],
  ])(
    'with another organization’s %s, as if it did not exist',
    async (_, kind, naming) => {
      const foreign = await postReport(site, naming((await aSite())[kind].id));
      const unknown = await postReport(site, naming(randomUUID()));

      expect(foreign).toMatchObject({ status: 404, body: unknown.body });
      expect(unknown.body.message).toContain(`This ${kind} does not exist`);
      expect(await listedIds(site)).toEqual([]);
    },
  );
});
