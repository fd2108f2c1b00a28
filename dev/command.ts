import { SettingsError } from '../server/src/settings';

interface Closable {
  close(): Promise<void>;
}

/** Starts something that has to be closed when the command ends. */
export type Keep = <Part extends Closable>(
  starting: Promise<Part>,
) => Promise<Part>;

/** For a command that serves until Ctrl-C. */
export const untilStopped = new Promise<never>(() => {});

/** Runs `main` until it ends, fails or gets a signal. Then closes what it kept, last first, and exits. */
export async function runCommand(
  main: (keep: Keep) => Promise<void>,
): Promise<void> {
  const kept: Promise<Closable | null>[] = [];
  const keep: Keep = starting => {
    kept.push(starting.catch(() => null));
    return starting;
  };
  const signalled = new Promise(resolve => {
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal =>
      process.on(signal, resolve),
    );
  });

  try {
    await Promise.race([main(keep), signalled]);
  } catch (error) {
    console.error(error instanceof SettingsError ? error.message : error);
    process.exitCode = 1;
  }
  while (kept.length > 0) {
    await (await kept.pop())?.close();
  }
  process.exit();
}
