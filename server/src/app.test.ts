import { describe, expect, test } from 'vitest';
import { anOwner } from '../test/members';
import { clientFor, server, useServer } from '../test/server';
import { anAddress, askForCode } from '../test/signIn';

useServer();

test.each(['GET', 'HEAD'])(
  '%s /health answers 204 without a token',
  async method => {
    expect((await fetch(`${server.url}/health`, { method })).status).toBe(204);
  },
);

test('even a refusal carries the security headers', async () => {
  const { headers } = await clientFor().get('/sync');
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

test('no answer may be cached', async () => {
  const { headers } = await (await anOwner()).get('/reports');
  expect(headers.get('cache-control')).toBe('no-store');
});

test('a request without a body may still name a content type', async () => {
  const { token } = await anOwner();
  const client = clientFor(token, {
    headers: { 'content-type': 'application/json' },
  });
  expect((await client.post('/auth/sign-out')).status).toBe(204);
});

test('a large answer is compressed', async () => {
  const { headers } = await clientFor().get('/openapi.json');
  expect(headers.get('content-encoding')).toBe('gzip');
});

test('a forwarded address is not believed unless a proxy is configured', async () => {
  const askAs = address =>
    askForCode(
      anAddress(),
      clientFor(null, { headers: { 'x-forwarded-for': address } }),
    );
  await askAs('192.0.2.1');
  expect((await askAs('192.0.2.2')).headers.get('x-ratelimit-remaining')).toBe(
    '298',
  );
});

describe('the OpenAPI description', () => {
  const describedPaths = async () =>
    (await clientFor().get('/openapi.json')).body.paths;
  const schemaOf = ({ content }) => content['application/json'].schema;

  test('has a summary and a successful answer for every route', async () => {
    const operations = Object.values(await describedPaths()).flatMap(
      Object.values,
    );
    const incomplete = operations.filter(
      ({ summary, responses }) =>
        !summary || !(responses[200] || responses[201] || responses[204]),
    );
    expect(operations).not.toEqual([]);
    expect(incomplete).toEqual([]);
  });

  test('takes a body’s rules from its schema', async () => {
    const { requestBody } = (await describedPaths())['/customers'].post;
    expect(schemaOf(requestBody)).toMatchObject({
      required: ['name'],
      properties: { name: { maxLength: 120 } },
    });
  });

  test('describes refusals', async () => {
    const { responses } = (await describedPaths())['/reports'].post;
    expect(schemaOf(responses.default).required).toEqual(['code', 'message']);
  });

  test('says which routes need a token', async () => {
    const paths = await describedPaths();
    expect(paths['/auth/code'].post.security).toEqual([]);
    expect(paths['/sync'].get.security).toEqual([{ token: [] }]);
  });
});
