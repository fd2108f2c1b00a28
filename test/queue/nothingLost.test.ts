import { HOUR, MINUTE, SECOND } from '@doorpost/domain';
import fc from 'fast-check';
import { selectHasCatalog } from '../../src/redux/catalog/selectors';
import { retryTapped } from '../../src/redux/queue/slice';
import { selectGate, selectUserId } from '../../src/redux/session/selectors';
import { loadWork } from '../../src/redux/session/thunks';
import { HARBOUR, LINDEN, MARA, TOMAS } from './support/catalog';
import { LINES } from './support/office';
import { aSignedInPhone } from './support/phone';

const RUNS = Number(process.env.QUEUE_RUNS ?? 300);
const SEED = Number(process.env.QUEUE_SEED ?? 1);

const USERS = { mara: MARA, tomas: TOMAS };
const FACILITIES = { linden: LINDEN, harbour: HARBOUR };

const gateOf = phone => phone.select(selectGate, phone.clock.now());
const retryAll = phone =>
  phone.run(retryTapped(phone.queue().map(item => item.id)));

/** Storage calls take their fates from the list in turn, round and round. */
function troubleStorage(phone, fates) {
  let calls = 0;
  phone.storage.beforeEachCall(() => {
    const fate = fates[calls++ % fates.length];
    if (fate === 'fails') {
      throw new Error('Storage failed.');
    }
    return (
      fate === 'slow' && new Promise(resolve => setTimeout(resolve, 6 * SECOND))
    );
  });
}

/** Each does only what the screens would offer at that moment. */
const STEPS = {
  async submit({ phone, visits }, facility) {
    const busy = visits.some(
      visit =>
        visit.submitting && phone.drafts().some(draft => draft.id === visit.id),
    );
    if (gateOf(phone) !== 'open' || !phone.select(selectHasCatalog) || busy) {
      return;
    }
    const comment = `visit ${visits.length}`;
    const id = phone.writeDraft({ at: FACILITIES[facility], comment });
    const visit = {
      id,
      comment,
      author: phone.select(selectUserId),
      submitting: true,
      confirmed: false,
    };
    visits.push(visit);
    phone
      .submit(id)
      .then(problem =>
        Object.assign(visit, { submitting: false, confirmed: !problem }),
      );
    await phone.wait();
  },
  async restart({ phone, visits }, fates) {
    phone.kill();
    visits.forEach(visit => (visit.submitting = false));
    troubleStorage(phone, fates);
    await phone.launch();
  },
  async changeUser({ phone }, user) {
    await STEPS.signOut({ phone });
    if (gateOf(phone) === 'signIn') {
      await phone.signInAs(USERS[user]);
    }
  },
  signOut: ({ phone }) =>
    ['open', 'firstSync'].includes(gateOf(phone)) && phone.signOut(),
  storage: ({ phone }, fates) => troubleStorage(phone, fates),
  line: ({ phone }, name) => (phone.office.line = LINES[name]),
  online: ({ phone }, online) => phone.setOnline(online),
  expireSessions: ({ phone }) => phone.office.endSessions(),
  retryAll: ({ phone }) => retryAll(phone),
  retryReading: ({ phone }) =>
    gateOf(phone) === 'open' && phone.run(loadWork()),
  wait: ({ phone }, duration) => phone.wait(duration),
};

const keyOf = object => fc.constantFrom(...Object.keys(object));
const fates = fc.array(
  fc.constantFrom('works', 'works', 'works', 'fails', 'slow'),
  { maxLength: 7 },
);
const step = (weight, name, argument = fc.constant(null)) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), argument),
});

const aBadDay = fc.array(
  fc.oneof(
    step(9, 'submit', keyOf(FACILITIES)),
    step(3, 'restart', fates),
    step(3, 'changeUser', keyOf(USERS)),
    step(1, 'signOut'),
    step(3, 'storage', fates),
    step(2, 'line', keyOf(LINES)),
    step(2, 'line', fc.constant('working')),
    step(2, 'online', fc.constantFrom(true, true, false)),
    step(1, 'expireSessions'),
    step(1, 'retryAll'),
    step(1, 'retryReading'),
    step(6, 'wait', fc.constantFrom(6 * SECOND, 2 * MINUTE, HOUR)),
  ),
  { maxLength: 60, size: 'max' },
);

async function recover(world) {
  const { phone } = world;
  phone.office.line = LINES.working;
  await phone.setOnline(true);
  await STEPS.restart(world, []);
  for (const user of Object.keys(USERS)) {
    await STEPS.changeUser(world, user);
    await retryAll(phone);
  }
}

async function liveThrough(steps) {
  const world = { phone: await aSignedInPhone(), visits: [] };
  for (const [name, argument] of steps) {
    await STEPS[name](world, argument);
  }
  await recover(world);
  return world;
}

test(
  'after any bad day, the office holds exactly the confirmed reports, each once and under its author',
  async () => {
    const property = fc.asyncProperty(aBadDay, async steps => {
      const { phone, visits } = await liveThrough(steps);

      const confirmed = visits
        .filter(visit => visit.confirmed)
        .map(({ comment, author }) => [comment, author, author]);
      const arrived = [...phone.office.reports.values()].map(
        ({ entries, userId, sentBy }) => [entries[0].comment, userId, sentBy],
      );
      expect(arrived.sort()).toEqual(confirmed.sort());
    });

    await fc.assert(property, { numRuns: RUNS, seed: SEED });
  },
  HOUR,
);
