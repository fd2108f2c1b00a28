import { SettingsError } from '../server/src/settings';

interface Closable {
  close(): Promise<void>;
}

/** Notes something that is starting, so that it gets closed in the end. */
export type Keep = <Part extends Closable>(
  starting: Promise<Part>,
) => Promise<Part>;

export function createKeeper(): { keep: Keep; closeAll(): Promise<void> } {
  const kept: Promise<Closable | null>[] = [];
  return {
    keep(starting) {
      kept.push(starting.catch(() => null));
      return starting;
    },
    async closeAll() {
      while (kept.length > 0) {
        const newest = await kept.pop();
        await newest?.close();
      }
    },
  };
}

/** For a command that serves until Ctrl-C. */
export const untilStopped = new Promise<never>(() => {});

/** Runs `main` until it ends, fails or gets a signal. Then closes what it kept, and exits. */
export async function runCommand(
  main: (keep: Keep) => Promise<void>,
): Promise<void> {
  const { keep, closeAll } = createKeeper();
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
  await closeAll();
  process.exit();
}
