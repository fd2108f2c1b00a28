import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { server } from './server';

/** Stands between a server and the test's database, so that PostgreSQL can go away for that server alone. */
export async function aDatabaseProxy() {
  const { host, port, user, password, database } = new pg.Client(
    server.databaseUrl,
  );
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set();
  let isAway = false;

  const proxy = createServer({ noDelay: true }, socket => {
    if (isAway) {
      socket.resetAndDestroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect({ ...target, noDelay: true }), socket, () =>
      sockets.delete(socket),
    );
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function goAway() {
    isAway = true;
    sockets.forEach(socket => socket.destroy());
  }
  onTestFinished(() => {
    goAway();
    proxy.close();
  });

  const login = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    url: `postgres://${login}@127.0.0.1:${proxy.address().port}/${database}`,
    goAway,
    comeBack() {
      isAway = false;
    },
  };
}
