import { screen } from '@testing-library/react-native';
import { anOrganization, aPhoneOf, see, tap, type } from '../support';

export const BULBS = 'Replace stairwell bulbs';
export const HEDGE = 'Trim the hedge';

export const task = name => screen.findByRole('checkbox', { name });

/** The caretaker has just read Linden Court's tag. */
export async function anOpenEditor() {
  const org = await anOrganization();
  const phone = await aPhoneOf(org.caretaker);
  await phone.scan(org.facility);
  await see('Sign & submit');
  return { org, phone };
}

export async function anEditorWithATick() {
  const opened = await anOpenEditor();
  await tap(BULBS);
  return opened;
}

export async function comment(title, text) {
  await tap(`Add a comment on ${title}`);
  await type(`Comment on ${title}`, text);
}

export async function addConsumable(name, quantity) {
  await tap('Consumables');
  await tap('Add consumable');
  await type('Consumable', name);
  await type('Quantity', quantity);
}

export async function plan(title, note = '') {
  await tap('Next visit');
  await tap('Plan a task');
  await tap(title);
  await type(`Note on ${title}`, note);
}
