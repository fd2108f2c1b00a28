import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import pg from 'pg';
import { expect, onTestFinished, vi } from 'vitest';
import { createThrowawayDatabase } from '../../dev/server/databases';

const PATIENCE = { timeout: 150_000 };

/** The address of a database that does not exist yet. */
export async function aMissingDatabase() {
  const database = await createThrowawayDatabase();
  await database.drop();
  onTestFinished(database.drop);
  return database.url;
}

/** A port whose listener hangs up on everyone. */
export async function aTakenPort() {
  const server = createServer(socket => socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return server.address().port;
}

export async function idsIn(databaseUrl, table) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rows } = await client
    .query(`select id from ${table} order by id`)
    .finally(() => client.end());
  return rows.map(({ id }) => id);
}

export const untilFirstReport = databaseUrl =>
  vi.waitFor(
    async () => expect(await idsIn(databaseUrl, 'reports')).not.toEqual([]),
    PATIENCE,
  );

/** Runs the script on free ports, in a process group of its own as a terminal would. */
export function npmRun(script, settings) {
  const npm = spawn('npm', ['run', '--silent', script], {
    detached: true,
    env: {
      ...process.env,
      HOST: '',
      SMTP_URL: '',
      PORT: 0,
      PREVIEW_PORT: 0,
      ...settings,
    },
  });
  const output = { stdout: '', stderr: '' };
  npm.stdout.on('data', text => (output.stdout += text));
  npm.stderr.on('data', text => (output.stderr += text));

  // The output closes only when every process that shares it has ended.
  let running = true;
  const ended = once(npm, 'close').then(([exitCode]) => {
    running = false;
    return { exitCode, ...output };
  });

  function signal(name) {
    if (running) {
      process.kill(-npm.pid, name);
    }
    return ended;
  }
  onTestFinished(() => signal('SIGKILL'));

  return {
    ended,
    printed: text => vi.waitUntil(() => text.exec(output.stdout), PATIENCE),
    pressCtrlC: () => signal('SIGINT'),
    kill: () => signal('SIGKILL'),
    async started() {
      await vi.waitUntil(
        () => !running || output.stdout.includes('Ctrl-C'),
        PATIENCE,
      );
      if (!running) {
        throw new Error(`npm run ${script} has ended: ${output.stderr}`);
      }
      return {
        apiUrl: /API: (\S+)/.exec(output.stdout)[1],
        previewUrl: /Open (\S+)/.exec(output.stdout)?.[1],
      };
    },
  };
}
