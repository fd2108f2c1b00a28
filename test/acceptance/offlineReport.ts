import { aPhoneOf, signAndSubmit, tap } from '../support';

/** The caretaker's phone, offline and on Home, with one signed report in its queue. */
export async function aPhoneWithAnUnsentReport({ caretaker, facility }) {
  const phone = await aPhoneOf(caretaker);
  await phone.goOffline();
  await phone.scan(facility);
  await tap('Replace stairwell bulbs');
  await signAndSubmit();
  return phone;
}
