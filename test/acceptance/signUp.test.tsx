import { screen } from '@testing-library/react-native';
import {
  anOwner,
  aPhone,
  backend,
  codeMailedTo,
  memberWith,
  newEmail,
  see,
  tap,
  type,
  untilHome,
} from '../support';
import startBackend from '../support/globalSetup';
import stopBackend from '../support/globalTeardown';

// A server of this file's own, so that its first test starts from an empty database.
beforeAll(async () => {
  await startBackend();
  Object.assign(backend, JSON.parse(process.env.TEST_BACKEND));
});
afterAll(() => stopBackend());

/** A phone on which an unknown address has just entered its right code. */
async function aNewcomer() {
  const email = newEmail();
  const phone = await aPhone();
  phone.launch();
  await phone.signIn({ email });
  return { phone, email };
}

async function fillInTheForm() {
  await tap('Create an organization');
  await type('Organization’s name', ' Keystone Caretaking ');
  await type('Your name', 'Nora Lindqvist');
}

async function submitWithAnExpiredCode({ link }) {
  link.answer('POST /auth/register', 401, {
    code: 'wrong_code',
    message: 'Expired.',
  });
  await tap('Create organization');
  await see(/Your first code has expired/);
  link.restore();
}

test('a newcomer gets from an empty database through sign-up and purchase to Home', async () => {
  const { email } = await aNewcomer();
  await fillInTheForm();
  await tap('Create organization');
  await tap('Buy');
  await untilHome();

  const owner = await memberWith(email);
  expect(await owner.api.get('/sync')).toMatchObject({
    user: { displayName: 'Nora Lindqvist', role: 'admin', isOwner: true },
    organization: { name: 'Keystone Caretaking', entitlementActive: true },
  });
});

test('a sign-up whose reply was lost ends signed in all the same', async () => {
  const { email } = await aNewcomer();
  await fillInTheForm();
  await anOwner({ email, paid: false });
  await tap('Create organization');
  await see(/Your first code has expired/);

  await type('New code', await codeMailedTo(email));
  await tap('Create organization');

  expect(await screen.findByRole('button', { name: 'Buy' })).toBeVisible();
});

test('an address without an account is told of both ways in', async () => {
  await aNewcomer();
  expect(
    await see(
      'Ask your administrator for an invitation, or create an organization.',
    ),
  ).toHaveLength(1);
});

test('someone who used the wrong address can start again', async () => {
  await aNewcomer();
  await tap('Use another address');
  expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue('');
});

test('an empty form says what each field needs', async () => {
  await aNewcomer();
  await tap('Create an organization');
  await tap('Create organization');
  expect(await see(/^Enter (the organization’s|your) name\.$/)).toHaveLength(2);
});

test('the form can be sent again after the server did not answer', async () => {
  const { phone } = await aNewcomer();
  await fillInTheForm();
  phone.link.drop('POST /auth/register');
  await tap('Create organization');
  await see(/The server did not answer/);

  phone.link.restore();
  await tap('Create organization');
  expect(await see('Hello, Nora')).toHaveLength(1);
});

test('a code that expires during sign-up is replaced, and the typing is kept', async () => {
  const { phone, email } = await aNewcomer();
  await fillInTheForm();
  await submitWithAnExpiredCode(phone);

  await type('New code', await codeMailedTo(email));
  await tap('Create organization');
  expect(await see('Hello, Nora')).toHaveLength(1);
});

test('a mistyped new code is refused beside its field', async () => {
  const { phone, email } = await aNewcomer();
  await fillInTheForm();
  await submitWithAnExpiredCode(phone);

  await type(
    'New code',
    (await codeMailedTo(email)) === '000000' ? '111111' : '000000',
  );
  await tap('Create organization');
  expect(await see('This code is wrong or has expired.')).toHaveLength(1);
});

test('leaving a filled-in form asks first', async () => {
  await aNewcomer();
  await fillInTheForm();
  await tap('Back');
  expect(await see('Discard your changes?')).toHaveLength(1);
});
