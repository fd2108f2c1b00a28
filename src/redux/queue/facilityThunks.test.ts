import { randomUUID } from 'node:crypto';
import {
  aFacility,
  CUSTOMER,
  LINDEN,
} from '../../../test/queue/support/catalog';
import { LINES, refusing } from '../../../test/queue/support/office';
import { aSignedInPhone } from '../../../test/queue/support/phone';
import { selectOpenPlans } from '../catalog/selectors';
import {
  correctFacility,
  discardFacility,
  registerFacility,
  yieldToTagHolder,
} from './facilityThunks';

const MAPLE = aFacility('Maple House');
const PARKVIEW = { ...CUSTOMER, id: randomUUID(), name: 'Parkview Health' };
const CORRECTION = {
  name: 'Maple Clinic',
  customerId: PARKVIEW.id,
  address: '',
};

const arrived = phone => [...phone.office.reports.values()];
const kindsQueued = phone => phone.queue().map(item => item.kind);

async function aRefusedFacility() {
  const phone = await aSignedInPhone({
    line: refusing(409),
    catalog: { customers: [CUSTOMER, PARKVIEW] },
  });
  await phone.run(registerFacility(MAPLE));
  phone.office.line = LINES.working;
  return { phone, item: phone.queue()[0] };
}

test('a facility that cannot be stored does not join the queue', async () => {
  const phone = await aSignedInPhone({ online: false });
  phone.storage.setFull(true);

  await expect(phone.dispatch(registerFacility(MAPLE))).rejects.toThrow();

  expect(phone.queue()).toEqual([]);
});

describe('correcting a refused facility', () => {
  test('sends its waiting report under the corrected customer', async () => {
    const { phone, item } = await aRefusedFacility();
    await phone.submitReport({ at: MAPLE });

    await phone.run(correctFacility(item, CORRECTION));

    expect(arrived(phone)).toMatchObject([
      { facilityId: MAPLE.id, customerId: PARKVIEW.id },
    ]);
  });

  test('renames its draft', async () => {
    const { phone, item } = await aRefusedFacility();
    phone.writeDraft({ at: MAPLE });

    await phone.run(correctFacility(item, CORRECTION));

    expect(phone.drafts()).toMatchObject([
      { facilityName: 'Maple Clinic', customerName: 'Parkview Health' },
    ]);
  });
});

describe('discarding a refused facility', () => {
  test('removes it and its draft for good', async () => {
    const { phone, item } = await aRefusedFacility();
    phone.writeDraft({ at: MAPLE });

    await phone.run(discardFacility(item));
    await phone.restart();

    expect([...phone.queue(), ...phone.drafts()]).toEqual([]);
  });

  test('does nothing while a signed report waits on it', async () => {
    const { phone, item } = await aRefusedFacility();
    await phone.submitReport({ at: MAPLE });

    await phone.run(discardFacility(item));

    expect(kindsQueued(phone)).toEqual(['facility', 'report']);
  });

  test('does nothing while a report that may wait on it cannot be read', async () => {
    const { phone, item } = await aRefusedFacility();
    const reportId = await phone.submitReport({ at: MAPLE });
    phone.kill();
    phone.storage.failWhen(({ key }) => key?.endsWith(reportId));
    await phone.launch();

    await phone.run(discardFacility(item));

    expect(kindsQueued(phone)).toEqual(['facility']);
  });
});

describe('yielding to the facility that holds the tag', () => {
  test('sends the waiting reports there, in order', async () => {
    const { phone, item } = await aRefusedFacility();
    const first = await phone.submitReport({ at: MAPLE });
    const second = await phone.submitReport({ at: MAPLE });

    await phone.run(yieldToTagHolder(item, LINDEN));

    expect(arrived(phone)).toMatchObject([
      { id: first, facilityId: LINDEN.id },
      { id: second, facilityId: LINDEN.id },
    ]);
  });

  test('takes the plans of unsent reports along', async () => {
    const { phone, item } = await aRefusedFacility();
    await phone.submitReport({ at: MAPLE, plans: randomUUID() });
    await phone.setOnline(false);

    await phone.run(yieldToTagHolder(item, LINDEN));

    expect(phone.select(selectOpenPlans)).toMatchObject([
      { facilityId: LINDEN.id },
    ]);
  });

  test('replaces an empty draft there with the one that holds work', async () => {
    const { phone, item } = await aRefusedFacility();
    const id = phone.writeDraft({ at: MAPLE });
    phone.readTag(LINDEN);

    await phone.run(yieldToTagHolder(item, LINDEN));

    expect(phone.drafts()).toMatchObject([{ id, facilityId: LINDEN.id }]);
  });

  test('keeps both drafts when both hold work', async () => {
    const { phone, item } = await aRefusedFacility();
    phone.writeDraft({ at: MAPLE });
    phone.writeDraft({ at: LINDEN });

    await phone.run(yieldToTagHolder(item, LINDEN));

    expect(phone.drafts()).toHaveLength(2);
  });

  test('can be finished after storage failed half-way', async () => {
    const { phone, item } = await aRefusedFacility();
    await phone.submitReport({ at: MAPLE });
    const second = await phone.submitReport({ at: MAPLE });
    phone.storage.failWhen(({ key }) => key?.endsWith(second));
    await expect(
      phone.dispatch(yieldToTagHolder(item, LINDEN)),
    ).rejects.toThrow();
    await phone.restart();

    await phone.run(yieldToTagHolder(item, LINDEN));

    expect(arrived(phone)).toHaveLength(2);
    expect(phone.queue()).toEqual([]);
  });
});
