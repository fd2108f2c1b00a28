import { SECOND } from '@doorpost/domain';
import { screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { Vibration } from 'react-native';
import {
  addFacility,
  anOrganization,
  aPhoneOf,
  BLANK_TAGS,
  see,
  tap,
  untilHome,
} from '../support';

async function aCaretakerAtHome() {
  const org = await anOrganization();
  return { org, phone: await aPhoneOf(org.caretaker) };
}

const heading = name => screen.findByRole('heading', { name });
const button = name => screen.findByRole('button', { name });

describe('a known tag', () => {
  test('opens the editor with its facility, the caretaker and the time', async () => {
    const { org, phone } = await aCaretakerAtHome();

    await phone.scan(org.facility);

    expect(await heading('Linden Court')).toBeVisible();
    expect(screen.getByText('Northgate Housing')).toBeVisible();
    expect(screen.getByText('Mara Keller')).toBeVisible();
    expect(
      screen.getByText(format(phone.clock.now(), 'd MMM, HH:mm')),
    ).toBeVisible();
  });

  test('needs no request', async () => {
    const { org, phone } = await aCaretakerAtHome();
    phone.link.requests.length = 0;

    await phone.scan(org.facility);
    await heading('Linden Court');

    expect(phone.link.requests).toEqual([]);
  });

  test('makes the phone vibrate', async () => {
    const { org, phone } = await aCaretakerAtHome();
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();

    await phone.scan(org.facility);
    await heading('Linden Court');

    expect(vibrate).toHaveBeenCalledTimes(1);
  });
});

describe('an unknown tag', () => {
  test('offers to register a facility', async () => {
    const { phone } = await aCaretakerAtHome();

    await phone.scan(BLANK_TAGS[0]);

    expect(await button('Register new facility')).toBeVisible();
  });

  test('opens the editor if a colleague has just registered it', async () => {
    const { org, phone } = await aCaretakerAtHome();
    const facility = await addFacility(org.owner, org.customer, {
      name: 'Mill Lane School',
    });

    await phone.scan(facility);

    expect(await heading('Mill Lane School')).toBeVisible();
  });

  test('waits 3 seconds at most for the server', async () => {
    const { phone } = await aCaretakerAtHome();
    phone.link.stall('GET /sync');
    await phone.scan(BLANK_TAGS[0]);
    await see('Looking up this tag…');

    await phone.passTime(3 * SECOND);

    expect(await heading('This tag is new')).toBeVisible();
  });
});

describe('without NFC', () => {
  test.each([
    ['off', 'NFC is switched off'],
    ['unsupported', 'This device has no NFC'],
  ])(
    'the state "%s" has its message and a link to the settings',
    async (state, message) => {
      const { phone } = await aCaretakerAtHome();
      phone.tags.setNfc(state);

      await tap('Scan facility tag');
      await tap('Open settings');

      expect(await heading(message)).toBeVisible();
      expect(phone.tags.settingsOpened).toBe(1);
    },
  );

  test('no report is created', async () => {
    const { org, phone } = await aCaretakerAtHome();
    phone.tags.setNfc('off');

    await phone.scan(org.facility);
    await button('Open settings');
    await tap('Close');

    expect(
      await screen.findByText('Nothing is waiting to be sent'),
    ).toBeVisible();
  });

  test('the scan carries on after NFC was switched on in the settings', async () => {
    const { phone } = await aCaretakerAtHome();
    phone.tags.setNfc('off');
    await tap('Scan facility tag');
    await tap('Open settings');

    phone.tags.setNfc('on');
    await phone.leaveAndReturn();

    expect(await heading('Hold your phone to the tag')).toBeVisible();
  });
});

test('a tag with a random UID is refused with the reason', async () => {
  const { phone } = await aCaretakerAtHome();

  await phone.scan({ ...BLANK_TAGS[0], nfcUid: '08A1B2C3' });

  expect(await screen.findByText(/different ID on every read/)).toBeVisible();
});

test('after a time-out the tag can be scanned again', async () => {
  const { org, phone } = await aCaretakerAtHome();
  phone.tags.fail('timedOut');
  await tap('Scan facility tag');
  await heading('No tag found');

  phone.holdTag(org.facility);
  await tap('Scan again');

  expect(await heading('Linden Court')).toBeVisible();
});

test('Cancel ends the NFC session and returns to Home', async () => {
  const { phone } = await aCaretakerAtHome();
  await tap('Scan facility tag');

  await tap('Cancel');
  await untilHome();

  expect(phone.tags.isScanning()).toBe(false);
});
