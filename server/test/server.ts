import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createThrowawayDatabase } from '../../dev/server/databases';
import { buildApp } from '../src/app';
import { connect } from '../src/db/connect';
import { migrate } from '../src/db/migrate';

/** The test file's server, once `useServer` has started it. */
export const server = {
  url: '',
  databaseUrl: '',
  app: null,
  db: null,
  pool: null,
  mails: [],
  time: Date.now(),
  advanceClock(ms) {
    server.time += ms;
  },
};

/** Runs the real app over HTTP on a database of its own, with a clock that only tests move. */
export function useServer(overrides = () => ({}), options = {}) {
  let database;

  beforeAll(async () => {
    database = await createThrowawayDatabase();
    const connection = connect(database.url);
    await migrate(connection.db);
    const app = await buildApp(
      {
        ...connection,
        mailer: { send: async mail => server.mails.push(mail) },
        stores: {},
        authSecret: 'a secret that only these tests use',
        now: () => new Date(server.time),
        ...(await overrides()),
      },
      options,
    );
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    Object.assign(server, connection, { app, url, databaseUrl: database.url });
  });

  beforeEach(() => {
    server.time = Date.now();
  });

  afterAll(async () => {
    await server.app?.close();
    await server.db?.destroy();
    await database?.drop();
  });
}

/** Calls the server with a token, or with none. Each call gives `{ status, headers, body }`. */
export function clientFor(token?, { url, headers } = {}) {
  const call = method => async (path, body?) => {
    const response = await fetch((url ?? server.url) + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}
