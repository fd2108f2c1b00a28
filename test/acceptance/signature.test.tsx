import { DAY, HOUR } from '@doorpost/domain';
import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import {
  addFacility,
  drawSignature,
  see,
  sign,
  signAndSubmit,
  tap,
  type,
  untilReportsArrive,
} from '../support';
import {
  addConsumable,
  anEditorWithATick,
  BULBS,
  HEDGE,
  plan,
} from './editorSteps';

const JUST_EXPIRED = 12 * HOUR + 1;

test('Submit returns to Home with a confirmation, and leaves no way back to the report', async () => {
  await anEditorWithATick();

  await signAndSubmit();

  await see('Report submitted');
  expect(
    screen.queryByLabelText('Back', { includeHiddenElements: true }),
  ).toBeNull();
});

test('the signature screen cannot be swiped away', async () => {
  await anEditorWithATick();

  await sign();

  expect(
    screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.gestureEnabled,
  ).toBe(false);
});

test('a dot is not a signature', async () => {
  await anEditorWithATick();
  await tap('Sign & submit');
  await type('Signer’s name', 'Jonas Weller');
  await drawSignature([
    [100, 100],
    [101, 101],
  ]);

  await tap('Submit');

  expect(await screen.findByText(/A dot is not enough/)).toBeVisible();
});

test('a name of one letter is refused beside its field', async () => {
  await anEditorWithATick();
  await sign({ name: ' J ' });

  await tap('Submit');

  expect(await screen.findByText(/at least 2 characters/)).toBeVisible();
});

describe('the signer does not have to sign twice', () => {
  test('after the storage was full', async () => {
    const { org, phone } = await anEditorWithATick();
    await sign();
    phone.storage.setFull(true);
    await tap('Submit');
    await see(/could not be saved/);

    phone.storage.setFull(false);
    await tap('Submit');

    expect(await untilReportsArrive(org)).toHaveLength(1);
  });

  test('after the image could not be made', async () => {
    const { org, phone } = await anEditorWithATick();
    await sign();
    phone.signatureCapture.setFailing(true);
    await tap('Submit');
    await see(/could not be turned into an image/);

    phone.signatureCapture.setFailing(false);
    await tap('Submit');

    expect(await untilReportsArrive(org)).toHaveLength(1);
  });

  test('after a change to nothing that they confirmed', async () => {
    const { org } = await anEditorWithATick();
    await sign();
    await tap('Back');
    await addConsumable('', '');
    await plan(HEDGE);

    await tap('Sign & submit');
    await tap('Submit');

    expect(await untilReportsArrive(org)).toHaveLength(1);
  });

  test('after the subscription lapsed while they signed', async () => {
    const { org, phone } = await anEditorWithATick();
    await sign();
    await phone.goOffline();
    await phone.passTime(8 * DAY);
    await tap('Submit');

    phone.holdTag(org.facility);
    await tap('Scan');
    await tap('Submit');

    expect(await screen.findByText('Report submitted')).toBeOnTheScreen();
  });

  test('after the app was killed before Submit', async () => {
    const { org, phone } = await anEditorWithATick();
    await sign();
    await phone.restart();

    await tap('Linden Court');
    await tap('Sign & submit');
    await tap('Submit');

    expect(await untilReportsArrive(org)).toHaveLength(1);
  });
});

describe('a stale tag read', () => {
  test('shows on the draft', async () => {
    const { phone } = await anEditorWithATick();
    await tap('Back');
    await see(/valid until/);

    await phone.passTime(JUST_EXPIRED);

    expect(await screen.findByText(/expired, scan again/)).toBeVisible();
  });

  test('is refused at "Sign & submit"', async () => {
    const { phone } = await anEditorWithATick();
    await phone.passTime(JUST_EXPIRED);

    await tap('Sign & submit');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Scan the tag again.',
    );
  });

  test('is refused at Submit, and a rescan keeps the work and the signature', async () => {
    const { org, phone } = await anEditorWithATick();
    await sign();
    await phone.passTime(JUST_EXPIRED);
    await tap('Submit');
    await see('Scan the tag again.');

    phone.holdTag(org.facility);
    await tap('Scan');
    await tap('Submit');

    const tagReadAt = new Date(phone.clock.now()).toISOString();
    expect(await untilReportsArrive(org)).toMatchObject([
      { tagReadAt, entries: [{ title: BULBS }] },
    ]);
  });

  test('is not renewed by another facility’s tag', async () => {
    const { org, phone } = await anEditorWithATick();
    await phone.passTime(JUST_EXPIRED);
    await tap('Sign & submit');

    phone.holdTag(
      await addFacility(org.owner, org.customer, { name: 'Mill Lane School' }),
    );
    await tap('Scan');

    expect(await screen.findByText('This is a different tag')).toBeVisible();
  });
});
