import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import axios from 'axios';
import { createStandIns } from '../../../dev/standIns';
import { TINY_SIGNATURE } from '../../../dev/standIns/signatureCapture';
import { createFakeStorage } from '../../../dev/standIns/storage';
import { selectDraft, selectDrafts } from '../../../src/redux/drafts/selectors';
import {
  entryEdited,
  planEdited,
  signerEdited,
} from '../../../src/redux/drafts/slice';
import { submitDraft } from '../../../src/redux/drafts/submitDraft';
import { openDraft } from '../../../src/redux/drafts/thunks';
import { selectQueueItems } from '../../../src/redux/queue/selectors';
import { signIn, signOut } from '../../../src/redux/session/thunks';
import { createRuntime } from '../../../src/sync/runtime';
import { GROUP, LINDEN, MARA, TASK } from './catalog';
import { anOffice } from './office';

// redux-persist and the request deadline use the global timers.
jest.useFakeTimers();

const never = () => new Promise(() => {});

const TASK_NAMES = {
  taskDefinitionId: TASK.id,
  title: TASK.title,
  groupName: GROUP.name,
};

/** The real store, storage and queue, without the screens. */
function aPhone() {
  let runtime;

  const phone = {
    ...createStandIns(),
    office: anOffice(),
    select: (selector, ...args) => selector(runtime.store.getState(), ...args),
    dispatch: action => runtime.store.dispatch(action),
    queue: () => phone.select(selectQueueItems),
    drafts: () => phone.select(selectDrafts),

    /** Lets time pass, and then all that needs no more time finish. */
    async wait(duration = 0) {
      await setImmediate();
      phone.clock.advance(duration);
      jest.advanceTimersByTime(duration);
      await setImmediate();
    },

    async run(action) {
      phone.dispatch(action);
      await phone.wait();
    },

    async launch() {
      runtime = createRuntime(
        { ...phone },
        axios.create({ adapter: phone.office.answer }),
      );
      runtime.start();
      await phone.wait();
    },

    /** Nothing that was under way reaches the disk any more. */
    kill() {
      const { storage } = phone;
      storage.beforeEachCall(never);
      phone.storage = createFakeStorage(new Map(storage.disk));
      runtime.stop();
      jest.clearAllTimers();
    },

    async restart() {
      phone.kill();
      await phone.launch();
    },

    async sync() {
      runtime.pull();
      await phone.wait();
    },

    async setOnline(online) {
      phone.network.setOnline(online);
      await phone.wait();
    },

    signInAs: user => phone.run(signIn(phone.office.sessionFor(user))),
    signOut: () => phone.run(signOut()),

    tagReadOf: facility => ({
      tagUid: facility.nfcUid,
      tagReadAt: new Date(phone.clock.now()).toISOString(),
    }),
    readTag: (facility = LINDEN) =>
      phone.dispatch(openDraft(phone.tagReadOf(facility))),

    tick(draftId, { comment = '', planId = null } = {}) {
      const task = { ...TASK_NAMES, key: TASK.id, fromPlannedTaskId: planId };
      phone.dispatch(
        entryEdited({
          draftId,
          task,
          newId: randomUUID(),
          change: { done: true, comment },
        }),
      );
    },

    /** A draft that is ready to submit. `plans` and `closes` are ids of planned tasks. */
    writeDraft({
      at = LINDEN,
      comment = '',
      plans = null,
      closes = null,
    } = {}) {
      const draftId = phone.readTag(at);
      phone.tick(draftId, { comment, planId: closes });
      if (plans) {
        phone.dispatch(
          planEdited({ draftId, plan: { ...TASK_NAMES, id: plans, note: '' } }),
        );
      }
      phone.dispatch(
        signerEdited({ draftId, signer: { signerName: 'Jonas Weller' } }),
      );
      return draftId;
    },

    /** Gives the problem, or null once the report is confirmed. */
    submit: (draftId, png = TINY_SIGNATURE) =>
      phone.dispatch(submitDraft(phone.select(selectDraft, draftId), png)),

    async submitReport(options = {}) {
      const id = phone.writeDraft(options);
      await phone.submit(id, options.png);
      await phone.wait();
      return id;
    },
  };
  return phone;
}

/** Mara's phone after its first sync. From then on, requests meet `line`. */
export async function aSignedInPhone({
  line = undefined,
  online = true,
  catalog = {},
} = {}) {
  jest.clearAllTimers();
  const phone = aPhone();
  Object.assign(phone.office.catalog, catalog);
  await phone.launch();
  await phone.signInAs(MARA);
  phone.office.line = line ?? phone.office.line;
  await phone.setOnline(online);
  return phone;
}
