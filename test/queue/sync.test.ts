import { randomUUID } from 'node:crypto';
import { DAY } from '@doorpost/domain';
import { selectUser } from '../../src/redux/account/selectors';
import {
  selectFacilities,
  selectOpenPlans,
} from '../../src/redux/catalog/selectors';
import { aFacility, HARBOUR, LINDEN, TASK } from './support/catalog';
import { LINES } from './support/office';
import { aSignedInPhone } from './support/phone';

const PLAN = {
  id: randomUUID(),
  facilityId: LINDEN.id,
  taskDefinitionId: TASK.id,
  plannedAt: '2027-01-04T09:00:00Z',
};

const syncs = phone => phone.office.requestsTo('/sync');
const openPlanIds = phone => phone.select(selectOpenPlans).map(plan => plan.id);
const uploadsOnly = (arrive, { url }) =>
  url === '/sync' ? LINES.dead() : arrive();

/** The next sync reads the server at once, and its answer arrives when `deliver` is called. */
async function aSlowSync(phone) {
  let release;
  phone.office.line = arrive => {
    const answer = arrive();
    return new Promise(resolve => (release = () => resolve(answer)));
  };
  await phone.sync();
  phone.office.line = uploadsOnly;
  return {
    async deliver() {
      release();
      await phone.wait();
    },
  };
}

test.each([
  ['at launch', phone => phone.restart()],
  [
    'on return to the foreground',
    phone => [false, true].forEach(phone.foreground.setActive),
  ],
  ['on reconnecting', phone => [false, true].forEach(phone.network.setOnline)],
  ['after an upload', phone => phone.submitReport()],
  ['after 24 hours', phone => phone.wait(DAY)],
])('a sync from the last cursor runs %s', async (_moment, happen) => {
  const phone = await aSignedInPhone();

  await happen(phone);
  await phone.wait();

  expect(syncs(phone).map(({ params }) => params.since)).toEqual([
    null,
    'cursor',
  ]);
});

test('a sync adds, changes and removes rows', async () => {
  const phone = await aSignedInPhone();
  const facilities = [
    { ...LINDEN, name: 'Linden House' },
    aFacility('Mill Lane School'),
  ];
  phone.office.news = { facilities, removed: { facilities: [HARBOUR.id] } };

  await phone.sync();

  expect(phone.select(selectFacilities)).toEqual(facilities);
});

test('a full sync replaces the catalog', async () => {
  const phone = await aSignedInPhone();
  phone.office.news = { full: true, facilities: [HARBOUR] };

  await phone.sync();

  expect(phone.select(selectFacilities)).toEqual([HARBOUR]);
});

test('a full sync touches neither drafts nor the queue', async () => {
  const phone = await aSignedInPhone({ line: LINES.dead });
  await phone.submitReport();
  phone.writeDraft();
  const before = [phone.queue(), phone.drafts()];
  Object.assign(phone.office, { line: LINES.working, news: { full: true } });

  await phone.sync();

  expect([phone.queue(), phone.drafts()]).toEqual(before);
});

test('a sync with nothing new does not rewrite the catalog', async () => {
  const phone = await aSignedInPhone();
  phone.storage.writes.length = 0;

  await phone.sync();

  expect(
    phone.storage.writes.filter(key => key.startsWith('cache/catalog')),
  ).toEqual([]);
});

test('a sync that answers after sign-out is dropped', async () => {
  const phone = await aSignedInPhone();
  const sync = await aSlowSync(phone);
  await phone.signOut();

  await sync.deliver();

  expect(phone.select(selectUser)).toBeNull();
});

describe('a plan', () => {
  test('shows while its report is still queued', async () => {
    const phone = await aSignedInPhone({ online: false });

    await phone.submitReport({ plans: PLAN.id });

    expect(openPlanIds(phone)).toEqual([PLAN.id]);
  });

  test('is hidden while the report that closes it is still queued', async () => {
    const phone = await aSignedInPhone({
      online: false,
      catalog: { plannedTasks: [PLAN] },
    });

    await phone.submitReport({ closes: PLAN.id });

    expect(openPlanIds(phone)).toEqual([]);
  });

  test('outlasts a sync that began before its upload', async () => {
    const phone = await aSignedInPhone();
    const sync = await aSlowSync(phone);
    await phone.submitReport({ plans: PLAN.id });

    await sync.deliver();

    expect(openPlanIds(phone)).toEqual([PLAN.id]);
  });

  test('gives way to a sync that began after its upload', async () => {
    const phone = await aSignedInPhone();
    phone.office.news = { removed: { plannedTasks: [PLAN.id] } };

    await phone.submitReport({ plans: PLAN.id });

    expect(openPlanIds(phone)).toEqual([]);
  });
});
