import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  aPhoneOf,
  BLANK_TAGS,
  catalogOf,
  see,
  signAndSubmit,
  tap,
  type,
} from '../support';

export const [NEW_DOOR] = BLANK_TAGS;

export const untilEditor = () => see('Sign & submit');

export const untilField = (label, value) =>
  waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(value));

export function chooseCustomer({ id }) {
  const [picker] = screen.getAllByLabelText('Customer');
  fireEvent(picker, 'valueChange', id);
}

/** From Home, by way of an unknown tag. The phone stays where it is. */
export async function openFormHere(phone) {
  phone.tags.hold(NEW_DOOR.nfcUid);
  await tap('Scan facility tag');
  await tap('Register new facility');
}

export async function openFormAtNewDoor(phone) {
  phone.position.moveTo(NEW_DOOR);
  await openFormHere(phone);
  await see('Location captured');
}

export async function saveAsMapleHouse() {
  await type('Name', 'Maple House');
  await tap('Save');
}

/** Still offline, in the editor of Maple House. */
export async function aPhoneWithAQueuedFacility(member) {
  const phone = await aPhoneOf(member);
  await phone.goOffline();
  await openFormAtNewDoor(phone);
  await saveAsMapleHouse();
  await untilEditor();
  return phone;
}

export async function reportTheBulbs() {
  await tap('Replace stairwell bulbs');
  await signAndSubmit();
}

export async function openFacility(name = 'Linden Court') {
  await tap('Facilities');
  await tap(name);
  await see('Planned tasks');
}

export const facilitiesOf = async organization =>
  (await catalogOf(organization)).facilities;

export const untilServerHas = (organization, facility) =>
  waitFor(async () =>
    expect(await facilitiesOf(organization)).toContainEqual(
      expect.objectContaining(facility),
    ),
  );
