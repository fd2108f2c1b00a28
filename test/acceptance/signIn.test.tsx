import { SECOND } from '@doorpost/domain';
import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  anOrganization,
  aPhone,
  aPhoneOf,
  codeMailedTo,
  see,
  tap,
  type,
  untilHome,
} from '../support';

async function aPhoneAtSignIn() {
  const { caretaker } = await anOrganization();
  const phone = await aPhone();
  phone.launch();
  return { phone, email: caretaker.email };
}

async function askForCode(email) {
  await type('E-mail address', email);
  await tap('Send code');
}

async function aPhoneAwaitingItsCode() {
  const { phone, email } = await aPhoneAtSignIn();
  await askForCode(email);
  await see('Check your e-mail');
  const code = await codeMailedTo(email);
  return {
    phone,
    email,
    code,
    wrongCode: code === '000000' ? '111111' : '000000',
  };
}

test('a caretaker signs in with the mailed code, and gets only Home and Facilities', async () => {
  const { phone, email } = await aPhoneAtSignIn();

  await phone.signIn({ email });

  await see('Hello, Mara');
  expect(screen.getByText('Facilities')).toBeVisible();
  expect(screen.queryByText(/^(Reports|Open tasks|Setup)$/)).toBeNull();
});

test('an address works with the capitals and spaces that a keyboard adds', async () => {
  const { email } = await aPhoneAtSignIn();

  await askForCode(` ${email.toUpperCase()} `);

  expect(await screen.findByText(email)).toBeVisible();
});

test('a code that is typed digit by digit signs in at the last one', async () => {
  const { code } = await aPhoneAwaitingItsCode();

  for (const [index, cell] of screen
    .getAllByLabelText('Sign-in code')
    .entries()) {
    await userEvent.type(cell, code[index]);
  }

  expect(await untilHome()).toBeVisible();
});

test('a code can be pasted with the words around it', async () => {
  const { code } = await aPhoneAwaitingItsCode();

  await type('Sign-in code', `${code} is your Doorpost code`);

  expect(await untilHome()).toBeVisible();
});

test('a wrong code says so and empties the cells', async () => {
  const { wrongCode } = await aPhoneAwaitingItsCode();

  await type('Sign-in code', wrongCode);

  expect(await screen.findByRole('alert')).toHaveTextContent(/wrong/);
  expect(screen.queryAllByDisplayValue(/\d/)).toEqual([]);
});

test('after five wrong codes the address is locked, even for the right one', async () => {
  const { code, wrongCode } = await aPhoneAwaitingItsCode();
  for (let tries = 0; tries < 5; tries++) {
    await type('Sign-in code', wrongCode);
    await screen.findByRole('alert');
  }

  await type('Sign-in code', code);

  expect(await screen.findByRole('alert')).toHaveTextContent(/10 minutes/);
});

test('a new code can be asked for after half a minute', async () => {
  const { phone, email } = await aPhoneAwaitingItsCode();
  await phone.passTime(30 * SECOND);

  await tap('Send a new code');
  await see('Send a new code in 30 s');
  await type('Sign-in code', await codeMailedTo(email));

  expect(await untilHome()).toBeVisible();
});

test('Android’s back button leads from the code to the address', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { email } = await aPhoneAwaitingItsCode();
  const [, pressBack] = addListener.mock.lastCall;

  await act(async () => pressBack());

  expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue(
    email,
  );
});

test('an unreachable server asks for another try, and the address stays', async () => {
  const { phone, email } = await aPhoneAtSignIn();
  phone.link.drop('POST /auth/code');

  await askForCode(email);

  expect(await screen.findByRole('alert')).toHaveTextContent(/try again/);
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(email);
});

test('a user who is deactivated is asked to sign in, and told that their work is safe', async () => {
  const { owner, caretaker } = await anOrganization();
  const phone = await aPhoneOf(caretaker);
  await owner.api.patch(`/users/${caretaker.id}`, { active: false });

  await phone.leaveAndReturn();

  expect(await screen.findByText(/Unsent work is safe/)).toBeVisible();
});
