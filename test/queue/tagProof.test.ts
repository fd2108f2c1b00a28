import { DAY, HOUR, MINUTE, POSITION_WAIT } from '@doorpost/domain';
import { strokeDrawn } from '../../src/redux/drafts/slice';
import { renewDraft } from '../../src/redux/drafts/thunks';
import { aFacility, HARBOUR, LINDEN } from './support/catalog';
import { aSignedInPhone } from './support/phone';

const isoNow = phone => new Date(phone.clock.now()).toISOString();
const theReport = phone => [...phone.office.reports.values()][0];

async function aPhoneWithADraft({ age = 0 } = {}) {
  const phone = await aSignedInPhone();
  phone.writeDraft({ comment: 'Second floor' });
  const [draft] = phone.drafts();
  await phone.wait(age);
  return { phone, draft };
}

async function syncNews(phone, news) {
  phone.office.news = news;
  await phone.sync();
}

test('a tag that belongs to no facility starts no draft', async () => {
  const phone = await aSignedInPhone();

  expect(phone.readTag(aFacility('Unknown'))).toBeNull();
  expect(phone.drafts()).toEqual([]);
});

describe('Submit', () => {
  test('takes a read that is exactly 12 hours old', async () => {
    const { phone, draft } = await aPhoneWithADraft({ age: 12 * HOUR });

    expect(await phone.submit(draft.id)).toBeNull();
  });

  test('refuses an older read', async () => {
    const { phone, draft } = await aPhoneWithADraft({ age: 12 * HOUR + 1 });

    expect(await phone.submit(draft.id)).toMatchObject({
      message: 'Scan the tag again.',
    });
    expect(phone.queue()).toEqual([]);
  });
});

describe('reading the tag again', () => {
  test('resumes the draft with its work and its start', async () => {
    const { phone, draft } = await aPhoneWithADraft({ age: HOUR });

    phone.readTag();

    expect(phone.drafts()).toEqual([{ ...draft, tagReadAt: isoNow(phone) }]);
  });

  test('restarts an expired draft, and keeps its work', async () => {
    const { phone, draft } = await aPhoneWithADraft({ age: DAY });

    phone.readTag();

    expect(phone.drafts()).toEqual([
      { ...draft, tagReadAt: isoNow(phone), startedAt: isoNow(phone) },
    ]);
  });

  test('restarts an empty draft', async () => {
    const phone = await aSignedInPhone();
    phone.readTag();
    await phone.wait(HOUR);

    phone.readTag();

    expect(phone.drafts()).toMatchObject([{ startedAt: isoNow(phone) }]);
  });

  test('takes the new tag of a facility that was re-bound', async () => {
    const { phone, draft } = await aPhoneWithADraft();
    const rebound = { ...LINDEN, nfcUid: '04AABBCCDDEEFF' };
    await syncNews(phone, { facilities: [rebound] });

    phone.readTag(rebound);

    expect(phone.drafts()).toMatchObject([
      { id: draft.id, tagUid: rebound.nfcUid },
    ]);
  });

  test('still renews the draft of a facility that was deleted', async () => {
    const { phone, draft } = await aPhoneWithADraft({ age: DAY });
    await syncNews(phone, { removed: { facilities: [LINDEN.id] } });

    phone.dispatch(renewDraft(draft.id, phone.tagReadOf(LINDEN)));

    expect(await phone.submit(draft.id)).toBeNull();
  });

  test('refreshes nothing if it is another facility’s', async () => {
    const { phone, draft } = await aPhoneWithADraft({ age: DAY });

    phone.dispatch(renewDraft(draft.id, phone.tagReadOf(HARBOUR)));

    expect(phone.drafts()).toEqual([draft]);
  });
});

describe('the position', () => {
  test('is the one at the tag read, not at Submit', async () => {
    const { phone, draft } = await aPhoneWithADraft();
    phone.position.moveTo({ latitude: 47, longitude: 9 }, 12);
    phone.position.moveTo({ latitude: 48, longitude: 10 }, 5);

    await phone.submit(draft.id);
    await phone.wait();

    expect(theReport(phone)).toMatchObject({
      deviceLat: 47,
      deviceLng: 9,
      deviceAccuracy: 12,
    });
  });

  test('is kept even if it is a poor one', async () => {
    const { phone } = await aPhoneWithADraft();

    phone.position.moveTo(LINDEN, 140);
    await phone.wait(POSITION_WAIT);

    expect(phone.drafts()).toMatchObject([{ fix: { accuracy: 140 } }]);
  });

  test('does not delay a report while it is still awaited', async () => {
    const phone = await aSignedInPhone();

    await phone.submitReport();

    expect(theReport(phone)).toMatchObject({
      deviceLat: null,
      deviceLng: null,
      deviceAccuracy: null,
    });
  });

  test('is not carried over to a later read', async () => {
    const { phone } = await aPhoneWithADraft();
    phone.position.moveTo(LINDEN);
    await phone.wait(HOUR);
    phone.position.fail('off');

    phone.readTag();

    expect(phone.drafts()).toMatchObject([{ fix: null }]);
  });

  test('is dropped if it comes minutes after the read', async () => {
    const { phone } = await aPhoneWithADraft();
    phone.clock.setTime(phone.clock.now() + 10 * MINUTE);

    phone.position.moveTo(HARBOUR);
    await phone.wait();

    expect(phone.drafts()).toMatchObject([{ fix: null }]);
  });
});

test('changing the work clears the signature that confirmed it', async () => {
  const { phone, draft } = await aPhoneWithADraft();
  phone.dispatch(
    strokeDrawn({ draftId: draft.id, stroke: [[0, 0]], at: isoNow(phone) }),
  );

  phone.tick(draft.id, { comment: 'All floors' });

  expect(phone.drafts()).toMatchObject([{ strokes: [], signedAt: null }]);
});
