import { expect, test } from 'vitest';
import { readSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://doorpost:secret@localhost/doorpost',
  SMTP_URL: 'smtps://doorpost:secret@localhost',
  MAIL_FROM: 'Doorpost <doorpost@example.com>',
  AUTH_SECRET: 'x'.repeat(32),
};

test('by default the server listens on loopback and trusts no proxy', () => {
  expect(readSettings(REQUIRED)).toEqual({
    ...REQUIRED,
    HOST: '127.0.0.1',
    PORT: 3000,
    LOG_LEVEL: 'info',
  });
});

test('an empty setting counts as not given', () => {
  expect(readSettings({ ...REQUIRED, PORT: '', TRUST_PROXY: '' })).toEqual(
    readSettings(REQUIRED),
  );
});

test('every missing setting gets a line', () => {
  expect(() => readSettings({})).toThrow(
    /^Set DATABASE_URL to .*\nSet SMTP_URL to .*\nSet MAIL_FROM to .*\nSet AUTH_SECRET to .*$/,
  );
});

test('proxies are a list of addresses, ranges and names', () => {
  const { TRUST_PROXY } = readSettings({
    ...REQUIRED,
    TRUST_PROXY: 'loopback, 10.0.0.0/8,fd00::1',
  });
  expect(TRUST_PROXY).toEqual(['loopback', '10.0.0.0/8', 'fd00::1']);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/doorpost', 'PostgreSQL’s address'],
  ['SMTP_URL', 'localhost:25', 'the mail server’s address'],
  ['MAIL_FROM', 'Doorpost', 'the sender'],
  ['AUTH_SECRET', 'x'.repeat(31), 'at least 32 random characters'],
  ['PORT', 'http', 'a number from 0 to 65535'],
  ['PORT', '65536', 'a number from 0 to 65535'],
  ['TRUST_PROXY', 'true', 'your proxies’ IP addresses'],
  ['LOG_LEVEL', 'loud', 'debug, info, warn'],
])('%s=%s is refused with what to set', (name, value, advice) => {
  expect(() => readSettings({ ...REQUIRED, [name]: value })).toThrow(
    `Set ${name} to ${advice}`,
  );
});
