import { expect, test } from 'vitest';
import { seriousViolations } from '../../dev/browser/accessibility';
import { PEOPLE } from '../../dev/demo/people';
import { aPhoneOf, demoMember, thePreview } from './rig';

const tapThenSee = (names, text) => async phone => {
  for (const name of names) {
    await phone.tap(name);
  }
  await phone.see(text);
};

async function openEditor(phone) {
  await phone.scan();
  await phone.tap('Clear the gutters');
}

async function openSignature(phone) {
  await openEditor(phone);
  await phone.sign();
}

test.each([
  ['Home', tapThenSee([], 'Scan facility tag')],
  ['Scan', tapThenSee(['Scan facility tag'], 'Hold your phone to the tag')],
  ['the editor', openEditor],
  ['Signature', openSignature],
  ['Facilities', tapThenSee(['Facilities'], 'Harbour Depot')],
  ['a facility', tapThenSee(['Facilities', 'Harbour Depot'], 'Tomas Brandt')],
  ['Reports', tapThenSee(['Reports'], 'On site')],
  ['a report', tapThenSee(['Reports', 'On site'], 'Proof of presence')],
  ['Open tasks', tapThenSee(['Open tasks'], 'Clear the gutters')],
  ['Setup', tapThenSee(['Setup'], 'Customers')],
])('axe finds nothing serious on %s', async (_screen, open) => {
  const phone = await aPhoneOf(await demoMember(PEOPLE.olivia));

  await open(phone);

  expect(await seriousViolations(phone.page)).toEqual([]);
});

test('axe finds nothing serious on the sign-in screen', async () => {
  const phone = await aPhoneOf(undefined);

  await phone.see('Send code');

  expect(await seriousViolations(phone.page)).toEqual([]);
});

test('axe finds nothing serious on the preview’s panel', async () => {
  const { panel } = await thePreview();

  await panel.getByText('Hold a tag to the phone').waitFor();

  expect(await seriousViolations(panel)).toEqual([]);
});
