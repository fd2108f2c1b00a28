import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { describe, expect, test } from 'vitest';
import { devStores } from '../../dev/server/store';
import { atOnce } from './answers';
import { aFullSite, aRequest, routesWhere, send } from './requests';
import { ROUTES } from './routeTable';
import { clientFor, server, useServer } from './server';

const servedRoutes = new Set();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    // A HEAD route is its GET route without the body.
    servedRoutes.add(`${method} ${url}`.replace(/^HEAD/, 'GET'));
  }),
);

useServer(() => ({ stores: devStores }));

const ROLES = ['caretaker', 'admin', 'owner'];

async function outcomeOf(route, site, sender) {
  const { status, body } = await send(
    route,
    aRequest(route, site, sender),
    sender,
  );
  return status < 300 ? 'success' : `${status} ${body.code}`;
}

const update = (table, id, values) =>
  server.db.updateTable(table).set(values).where('id', '=', id).execute();

test('the table has a row for every route', () => {
  expect(new Set(Object.keys(ROUTES))).toEqual(servedRoutes);
});

test.each(routesWhere(row => row.for === 'anyone'))(
  '%s needs no token',
  async route => {
    expect(await outcomeOf(route, {}, clientFor())).toBeOneOf([
      'success',
      '401 wrong_code',
    ]);
  },
);

describe.each(routesWhere(row => row.for !== 'anyone'))('%s', route => {
  const row = ROUTES[route];

  test('needs a token', async () => {
    expect(await outcomeOf(route, await aFullSite(), clientFor())).toBe(
      '401 signed_out',
    );
  });

  test('turns a deactivated user away', async () => {
    const site = await aFullSite();
    await update('users', site.admin.id, { active: false });
    expect(await outcomeOf(route, site, site.admin)).toBe('401 signed_out');
  });

  test.each(
    ROLES.map((role, rank) => [
      role,
      rank >= ROLES.indexOf(row.for) ? 'success' : '403 forbidden',
    ]),
  )('answers the %s with %s', async (role, outcome) => {
    const site = await aFullSite();
    expect(await outcomeOf(route, site, site[role])).toBe(outcome);
  });

  test.each([
    [
      'never paid',
      row.unpaid === 'any' ? 'success' : '402 subscription_required',
    ],
    ['lapsed', row.unpaid ? 'success' : '402 subscription_required'],
  ])(
    'answers an organization that has %s with %s',
    async (history, outcome) => {
      const site = await aFullSite();
      await update('organizations', site.owner.orgId, {
        entitlementActive: false,
        everPaid: history === 'lapsed',
      });
      expect(await outcomeOf(route, site, site.owner)).toBe(outcome);
    },
  );

  test('tells nothing of another organization', async () => {
    const [ours, theirs] = await atOnce(2, aFullSite);
    const unfiltered = { ...aRequest(route, ours), query: undefined };
    const { body } = await send(route, unfiltered, ours.owner);
    for (const { id } of Object.values(theirs)) {
      expect(JSON.stringify(body)).not.toContain(id);
    }
  });
});

describe('another organization’s id', () => {
  const KINDS = [
    'caretaker',
    'customer',
    'emptyCustomer',
    'facility',
    'group',
    'task',
    'report',
    'plan',
  ];

  /** Each kind of record that a request to the route names, in its path, query or body. */
  function kindsNamedBy(route) {
    const markedSite = Object.fromEntries(
      KINDS.map(kind => [kind, { id: `<${kind}>` }]),
    );
    const request = JSON.stringify(aRequest(route, markedSite, {}));
    return KINDS.filter(kind => request.includes(`<${kind}>`));
  }

  async function answerWith(route, site, kind, id) {
    const request = aRequest(route, { ...site, [kind]: { ...site[kind], id } });
    const { status, body } = await send(route, request, site.owner);
    return { status, body: { ...body, id: 'any' } };
  }

  test.each(
    Object.keys(ROUTES).flatMap(route =>
      kindsNamedBy(route).map(kind => [route, kind]),
    ),
  )('is to %s a %s that does not exist', async (route, kind) => {
    const [ours, theirs] = await atOnce(2, aFullSite);
    expect(await answerWith(route, ours, kind, theirs[kind].id)).toEqual(
      await answerWith(route, ours, kind, randomUUID()),
    );
  });
});
