import { DAY } from '@doorpost/domain';
import {
  addMember,
  buySubscription,
  endSubscription,
  registerOwner,
  type BackendUrls,
  type Member,
} from '../builders/members';
import {
  addCustomer,
  addFacility,
  addTask,
  addTaskGroup,
} from '../builders/setup';
import { createDice } from './dice';
import { signatureOf } from './handwriting';
import { reportVisits, type Chore } from './history';
import { PEOPLE } from './people';
import { CUSTOMERS } from './places';
import { DAYS_OF_HISTORY, visitsUntil, type Site } from './rounds';
import { TASK_GROUPS } from './tasks';

const signedBy = (signerName: string) => ({
  signerName,
  pngBase64: signatureOf(signerName),
});

async function addSites(owner: Member): Promise<Site[]> {
  const sites: Site[] = [];
  for (const { name, contactName, managerName, facilities } of CUSTOMERS) {
    const customer = await addCustomer(owner, name, contactName);
    const signers: Site['signers'] = [
      { signerType: 'customer', ...signedBy(contactName) },
      { signerType: 'manager', ...signedBy(managerName) },
    ];
    for (const facility of facilities) {
      sites.push({
        ...(await addFacility(owner, customer, facility)),
        signers,
      });
    }
  }
  return sites;
}

async function addChores(owner: Member): Promise<Chore[]> {
  const chores: Chore[] = [];
  for (const [name, tasks] of Object.entries(TASK_GROUPS)) {
    const group = await addTaskGroup(owner, name);
    for (const task of tasks) {
      chores.push({ ...task, ...(await addTask(owner, group, task.title)) });
    }
  }
  return chores;
}

/** A paying firm with two months of work behind it. */
export async function createBrightside(
  backend: BackendUrls,
  setServerTime: (time: number) => void,
): Promise<void> {
  const now = Date.now();
  const dice = createDice(2027);
  setServerTime(now - DAYS_OF_HISTORY * DAY);

  const owner = await registerOwner(backend, PEOPLE.olivia);
  await addMember(owner, { ...PEOPLE.daniel, role: 'admin' });
  const caretakers = await Promise.all(
    [PEOPLE.mara, PEOPLE.aylin, PEOPLE.tomas].map(person =>
      addMember(owner, person),
    ),
  );
  const visits = visitsUntil(now, caretakers, await addSites(owner), dice);
  await reportVisits(visits, await addChores(owner), dice, setServerTime);

  setServerTime(now);
  await buySubscription(owner);
}

/** A firm whose subscription has ended, for seeing the paywall. */
export async function createKeystone(backend: BackendUrls): Promise<void> {
  const owner = await registerOwner(backend, {
    ...PEOPLE.nora,
    organizationName: 'Keystone Caretaking',
  });
  await addMember(owner, PEOPLE.sam);
  await endSubscription(owner);
}
