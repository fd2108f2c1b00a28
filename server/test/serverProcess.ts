import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { clientFor, server } from './server';
import { MAIL_FROM, smtp } from './smtp';

const MAIN = fileURLToPath(new URL('../src/main.ts', import.meta.url));

// It inherits only what locates PostgreSQL, so never a developer's store settings.
const inherited = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => /^(PG|USER$)/.test(name)),
);

/** Runs the production entry until the test ends, on the database of `useServer` and the mail server of `useSmtp`. */
export function spawnServer(settings = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN], {
    env: {
      ...inherited,
      NODE_NO_WARNINGS: '1',
      DATABASE_URL: server.databaseUrl,
      SMTP_URL: smtp.url,
      MAIL_FROM,
      AUTH_SECRET: 'a secret that only these processes use',
      PORT: '0',
      ...settings,
    },
  });
  let stderr = '';
  child.stderr.setEncoding('utf8').on('data', text => (stderr += text));
  child.stdout.resume();
  const ended = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    stderr,
  }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await ended;
  });
  return { child, ended };
}

/** A server process that is listening. `as(member)` calls it as that member, and `as()` without a token. */
export async function aServerProcess(settings = {}) {
  const { child, ended } = spawnServer(settings);
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const [, address] = line.match(/Server listening at ([^"]+)/) ?? [];
      if (address) {
        resolve(address);
      }
    });
    ended.then(({ stderr }) => reject(new Error(stderr)));
  });
  return {
    ended,
    signal: name => child.kill(name),
    as: (member?) => clientFor(member?.token, { url }),
  };
}
