import { expect, test } from 'vitest';
import { refusal } from '../../test/answers';
import { anOwner } from '../../test/members';
import { anEntry, aSite, postReport } from '../../test/reports';
import { clientFor, server, useServer } from '../../test/server';

useServer();

async function postRaw(body, contentType = 'application/json') {
  const response = await server.app.inject({
    method: 'POST',
    url: '/auth/code',
    headers: { 'content-type': contentType },
    body,
  });
  return { status: response.statusCode, body: response.json() };
}

test('an unknown route gets a refusal like any other', async () => {
  expect(await clientFor().get('/nowhere')).toMatchObject(
    refusal(404, 'not_found'),
  );
});

test('a path that cannot be decoded is bad input', async () => {
  expect(await clientFor().get('/reports/%E0%A4')).toMatchObject(
    refusal(400, 'invalid_input'),
  );
});

test.each(['', '{"email":', '{"__proto__":{}}', '[]', 'null'])(
  'the body %j is bad input',
  async body => {
    expect(await postRaw(body)).toMatchObject(refusal(400, 'invalid_input'));
  },
);

test.each(['application/x-www-form-urlencoded', 'text/plain'])(
  'a body sent as %s is asked for as JSON',
  async type => {
    expect(await postRaw('{}', type)).toMatchObject({
      status: 415,
      body: { message: 'Send the body as application/json.' },
    });
  },
);

test('a body over the limit is too large', async () => {
  const body = JSON.stringify({ email: 'x'.repeat(1024 * 1024) });
  expect(await postRaw(body)).toMatchObject(refusal(413, 'too_large'));
});

test('a message that says what it is about is passed on as it is', async () => {
  const { body } = await (await anOwner()).post('/customers', {});
  expect(body).toEqual({
    code: 'invalid_input',
    message: 'Enter the customer’s name.',
  });
});

test.each([
  [{ id: '7' }, 'entries[0].id: This is not a valid id.'],
  [{ done: undefined }, 'entries[0].done: This is missing.'],
  [{ done: 'yes' }, 'entries[0].done: This is not a valid value.'],
])(
  'a general message about %o gets its field’s name',
  async (fault, message) => {
    const site = await aSite();
    const { body } = await postReport(site, {
      entries: [anEntry(site, fault)],
    });
    expect(body.message).toBe(message);
  },
);

test('a message about a time says which time', async () => {
  const { body } = await postReport(await aSite(), { startedAt: 'yesterday' });
  expect(body.message).toBe('startedAt: Give the time in ISO 8601 form.');
});
