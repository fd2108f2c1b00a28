import { refusalSchema } from '@doorpost/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { devStores } from '../../dev/server/store';
import { atOnce } from './answers';
import { aStoredReport, pageOf } from './reports';
import { aFullSite, aRequest, routesWhere, send, targetOf } from './requests';
import { server, useServer } from './server';

useServer(() => ({ stores: devStores }));

const RUNS = { seed: 20270107, numRuns: 100 };

const WRONG_TYPES = [undefined, null, true, [], [[]], [null], {}];
const NUMBERS = [0, -1, 0.001, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324];
const TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  'a\udc00',
  '🙂',
  'x'.repeat(3000),
  "'; --",
  '\\',
  '%',
  '{"',
  'NaN',
  'constructor',
];
const DATES = [
  '0000-01-01',
  '2027-02-30',
  '9999-12-31',
  '0000-00-00T00:00:00Z',
  '1970-01-01T00:00:00Z',
  '2027-01-01T00:00:00+23:59',
  '2027-06-30T23:59:60Z',
  '2199-12-31T23:59:59.999999999Z',
  '+275760-09-13T00:00:00Z',
];
const ZONES = ['Mars/Olympus', '+25:00', '+01:00', 'UTC+3', 'utc', 'Factory'];
const ODD_VALUES = [...WRONG_TYPES, ...NUMBERS, ...TEXTS, ...DATES, ...ZONES];

const oddValue = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...ODD_VALUES) },
  fc.string({ unit: 'binary' }),
  fc.double(),
  fc.uuid(),
);

/** The path to every value that is nested in `value`. */
const pathsIn = value =>
  Object.entries(typeof value === 'object' ? { ...value } : {}).flatMap(
    ([key, child]) => [[key], ...pathsIn(child).map(path => [key, ...path])],
  );

function replaceAt(value, [key, ...rest], replacement) {
  const copy = structuredClone(value);
  copy[key] =
    rest.length > 0 ? replaceAt(value[key], rest, replacement) : replacement;
  return copy;
}

/** One odd value in a request that is otherwise valid gets past more checks than noise does. */
function oddFieldOf(request) {
  const fields = pathsIn(request).filter(path => path.length > 1);
  const wholeBody = request.body ? [['body']] : [];
  return fc.record({
    path: fc.constantFrom(...fields, ...wholeBody),
    value: oddValue,
  });
}

const isHandled = ({ status, body }) =>
  status < 300 || (status < 500 && refusalSchema.safeParse(body).success);

test.each(routesWhere(row => row.id || row.params || row.query || row.body))(
  '%s accepts or refuses generated input, and never fails',
  async route => {
    let site = await aFullSite();
    const property = fc.asyncProperty(
      oddFieldOf(aRequest(route, site)),
      async ({ path, value }) => {
        const answer = await send(
          route,
          replaceAt(aRequest(route, site), path, value),
          site.owner,
        );
        expect(answer).toSatisfy(isHandled);
        if (route.startsWith('DELETE') && answer.status === 204) {
          site = await aFullSite();
        }
      },
    );
    // A report has ten times the fields of any other request.
    await fc.assert(
      property,
      route === 'POST /reports'
        ? { ...RUNS, numRuns: 10 * RUNS.numRuns }
        : RUNS,
    );
  },
);

test('an export accepts or refuses a generated query, and never fails', async () => {
  const site = await aFullSite();
  const request = aRequest('GET /reports', site);
  Object.assign(request.query, {
    format: 'csv',
    sort: 'customer',
    order: 'asc',
  });
  const property = fc.asyncProperty(
    oddFieldOf(request),
    async ({ path, value }) => {
      expect(
        await send('GET /reports', replaceAt(request, path, value), site.owner),
      ).toSatisfy(isHandled);
    },
  );
  await fc.assert(property, RUNS);
});

test('a list accepts or refuses a tampered cursor, and never fails', async () => {
  const site = await aFullSite();
  await atOnce(51, () => aStoredReport(site));
  const { nextCursor } = await pageOf(site, { sort: 'customer' });
  const content = JSON.parse(Buffer.from(nextCursor, 'base64url').toString());
  const property = fc.asyncProperty(
    oddFieldOf(content),
    async ({ path, value }) => {
      const cursor = Buffer.from(
        JSON.stringify(replaceAt(content, path, value)),
      ).toString('base64url');
      expect(
        await site.owner.get(`/reports?sort=customer&cursor=${cursor}`),
      ).toSatisfy(isHandled);
    },
  );
  await fc.assert(property, RUNS);
});

test.each(routesWhere(row => row.body))(
  '%s refuses a body over its limit',
  async route => {
    const site = await aFullSite();
    // Injected, since a real client may still be writing when the server hangs up.
    const response = await server.app.inject({
      ...targetOf(route, aRequest(route, site)),
      headers: { authorization: `Bearer ${site.owner.token}` },
      body: { padding: 'x'.repeat(4 * 1024 * 1024) },
    });
    expect(response.json().code).toBe('too_large');
  },
);
