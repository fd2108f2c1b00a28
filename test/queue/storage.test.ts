import { MAX_SIGNATURE_BASE64_LENGTH, SECOND } from '@doorpost/domain';
import { TINY_SIGNATURE } from '../../dev/standIns/signatureCapture';
import { selectFacilities } from '../../src/redux/catalog/selectors';
import { selectIsDraftUnsaved } from '../../src/redux/drafts/selectors';
import {
  selectHasUnreadableWork,
  selectToken,
} from '../../src/redux/session/selectors';
import { loadWork } from '../../src/redux/session/thunks';
import { aFacility, HARBOUR, LINDEN, MARA, TOMAS } from './support/catalog';
import { aSignedInPhone } from './support/phone';

const keysUnder = (phone, prefix) =>
  [...phone.storage.disk.keys()].filter(key => key.startsWith(prefix));
const everythingStored = phone => [...phone.storage.disk.values()].join();
const storedWork = phone =>
  [...phone.storage.disk].filter(([key]) => /^(draft|queue)/.test(key));

/** Offline, with one queued report and one draft. */
async function aPhoneWithWork() {
  const phone = await aSignedInPhone({ online: false });
  await phone.submitReport();
  phone.writeDraft({ at: HARBOUR });
  await phone.wait();
  return phone;
}

async function restartFailing(phone, shouldFail) {
  phone.kill();
  phone.storage.failWhen(shouldFail);
  await phone.launch();
}

describe('a kill', () => {
  test('loses no edit of a draft', async () => {
    const phone = await aPhoneWithWork();
    const drafts = phone.drafts();

    await phone.restart();

    expect(phone.drafts()).toEqual(drafts);
  });

  test('between queueing a report and removing its draft leaves only the report', async () => {
    const phone = await aSignedInPhone({ online: false });
    phone.storage.failWhen(({ method }) => method === 'removeItem');
    await phone.submitReport();

    await phone.restart();

    expect(phone.queue()).toHaveLength(1);
    expect(phone.drafts()).toEqual([]);
  });

  test('never brings back the draft of a report that was sent', async () => {
    const phone = await aSignedInPhone();
    phone.storage.failWhen(
      ({ method, key }) => method === 'removeItem' && key.startsWith('draft/'),
    );
    await phone.submitReport();

    await phone.restart();

    expect(phone.drafts()).toEqual([]);
  });
});

test('a slow write does not land on top of a later edit', async () => {
  const phone = await aPhoneWithWork();
  const [{ id }] = phone.drafts();
  phone.storage.beforeEachCall(
    () => new Promise(resolve => phone.clock.after(SECOND, resolve)),
  );
  phone.tick(id, { comment: 'Earlier' });
  await phone.wait();
  phone.storage.repair();

  phone.tick(id, { comment: 'Later' });
  await phone.wait(SECOND);

  expect(everythingStored(phone)).toContain('Later');
});

describe('a full disk', () => {
  test('makes Submit say so and keep the draft', async () => {
    const phone = await aSignedInPhone();
    const draftId = phone.writeDraft();
    phone.storage.setFull(true);

    const problem = await phone.submit(draftId);

    expect(problem.message).toMatch('could not be saved');
    expect(phone.drafts()).toHaveLength(1);
    expect(phone.queue()).toEqual([]);
  });

  test('marks an edited draft as unsaved until a write succeeds', async () => {
    const phone = await aSignedInPhone();
    phone.storage.setFull(true);
    const draftId = phone.writeDraft();
    await phone.wait();
    expect(phone.select(selectIsDraftUnsaved, draftId)).toBe(true);

    phone.storage.setFull(false);
    phone.tick(draftId, { comment: 'Second floor' });
    await phone.wait();
    expect(phone.select(selectIsDraftUnsaved, draftId)).toBe(false);
  });
});

describe('a failed read', () => {
  test.each(['getItem', 'getAllKeys'])(
    'of %s is reported and overwrites nothing',
    async failing => {
      const phone = await aPhoneWithWork();
      const before = storedWork(phone);

      await restartFailing(phone, ({ method }) => method === failing);

      expect(phone.select(selectHasUnreadableWork)).toBe(true);
      expect(storedWork(phone)).toEqual(before);
    },
  );

  test('is put right by Retry', async () => {
    const phone = await aPhoneWithWork();
    await restartFailing(phone, ({ method }) => method === 'getItem');
    phone.storage.repair();

    await phone.run(loadWork());

    expect(phone.queue()).toHaveLength(1);
    expect(phone.drafts()).toHaveLength(1);
  });

  test.each([
    ['damaged', '{"version":1,"rec'],
    ['from a later release', '{"version":2,"record":{}}'],
  ])(
    'of a record that is %s keeps it, and holds up no other',
    async (_state, value) => {
      const phone = await aPhoneWithWork();
      const key = `queue/${MARA.id}/other`;
      phone.storage.disk.set(key, value);

      await phone.restart();
      await phone.setOnline(true);

      expect(phone.office.reports.size).toBe(1);
      expect(phone.storage.disk.get(key)).toBe(value);
    },
  );

  test('of the cache has it fetched again', async () => {
    const phone = await aSignedInPhone();

    await restartFailing(
      phone,
      ({ method, key }) => method === 'getItem' && key.startsWith('cache/'),
    );

    expect(phone.select(selectFacilities)).toEqual([LINDEN, HARBOUR]);
  });
});

describe('a shared phone', () => {
  test('neither shows nor sends the last user’s work', async () => {
    const phone = await aPhoneWithWork();
    await phone.signOut();
    await phone.setOnline(true);

    await phone.signInAs(TOMAS);

    expect([...phone.queue(), ...phone.drafts()]).toEqual([]);
    expect(phone.office.reports.size).toBe(0);
  });

  test('sends the work when its author is back', async () => {
    const phone = await aPhoneWithWork();
    await phone.signOut();
    await phone.setOnline(true);

    await phone.signInAs(MARA);

    expect([...phone.office.reports.values()]).toMatchObject([
      { sentBy: MARA.id },
    ]);
  });

  test('drops the token and the cache at sign-out', async () => {
    const phone = await aSignedInPhone();
    expect(everythingStored(phone)).toContain(LINDEN.name);

    await phone.signOut();

    expect(await phone.secrets.read()).toBeNull();
    expect(everythingStored(phone)).not.toContain(LINDEN.name);
  });

  test('keeps the token in the keychain alone', async () => {
    const phone = await aPhoneWithWork();
    const token = phone.select(selectToken);

    expect(await phone.secrets.read()).toContain(token);
    expect(everythingStored(phone)).not.toContain(token);
  });
});

describe('with 200 large reports queued and 5,000 facilities cached', () => {
  const png = TINY_SIGNATURE.replaceAll('=', '').padEnd(
    MAX_SIGNATURE_BASE64_LENGTH,
    'A',
  );
  let phone;

  beforeAll(async () => {
    const address = 'Улица '.repeat(50);
    const facilities = Array.from({ length: 4999 }, (_, index) =>
      aFacility(`House ${index} 🏠`, { address }),
    );
    phone = await aSignedInPhone({
      online: false,
      catalog: { facilities: [LINDEN, ...facilities] },
    });
    for (const at of facilities.slice(0, 200)) {
      await phone.submitReport({ at, png });
    }
    await phone.restart();
  });

  test('all of them survive a restart', () => {
    expect(
      phone.queue().filter(item => item.report.signature.pngBase64 === png),
    ).toHaveLength(200);
    expect(phone.select(selectFacilities)).toHaveLength(5000);
  });

  test('ticking a task writes only its draft', async () => {
    const draftId = phone.readTag();
    await phone.wait();
    phone.storage.writes.length = 0;

    phone.tick(draftId);
    await phone.wait();

    expect(phone.storage.writes).toEqual(keysUnder(phone, 'draft/'));
    expect(phone.storage.writes).toHaveLength(1);
  });
});
