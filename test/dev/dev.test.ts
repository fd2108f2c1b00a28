import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { launchChromium } from '../../dev/browser/chromium';
import { createApi } from '../../dev/builders/api';
import { PEOPLE } from '../../dev/demo/people';
import { FACILITY_TAGS } from '../../dev/demo/places';
import { createThrowawayDatabase } from '../../dev/server/databases';
import {
  aMissingDatabase,
  aTakenPort,
  idsIn,
  npmRun,
  untilFirstReport,
} from './devCommand';

// Seeding takes seconds, so the tests that need no fresh database share this one.
let shared;
beforeAll(async () => {
  shared = await createThrowawayDatabase();
});
afterAll(() => shared.drop());

async function appAt(previewUrl) {
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  page.setDefaultTimeout(0);
  await page.goto(previewUrl);
  return page.frameLocator('iframe');
}

async function startAndStop(DATABASE_URL) {
  const server = npmRun('dev:server', { DATABASE_URL });
  await server.started();
  await server.pressCtrlC();
}

const oneLineAbout = setting => ({
  exitCode: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^Cannot .*\\b${setting}\\b.*\n$`)),
});

test('npm run dev creates its database and serves the app at the address that it prints', async () => {
  const dev = npmRun('dev', { DATABASE_URL: await aMissingDatabase() });

  const app = await appAt((await dev.started()).previewUrl);

  expect(await app.getByLabel('E-mail address').isEditable()).toBe(true);
});

test('Ctrl-C ends everything that npm run dev started', async () => {
  const dev = npmRun('dev', { DATABASE_URL: shared.url });
  const { apiUrl, previewUrl } = await dev.started();

  await dev.pressCtrlC();

  await expect(fetch(apiUrl)).rejects.toThrow();
  await expect(fetch(previewUrl)).rejects.toThrow();
});

test('the code that the terminal prints signs a test login in', async () => {
  const { email } = PEOPLE.mara;
  const server = npmRun('dev:server', { DATABASE_URL: shared.url });
  const api = createApi((await server.started()).apiUrl);
  await api.post('/auth/code', { email });
  const [, code] = await server.printed(/(\d{6}) is your/);

  const { user } = await api.post('/auth/verify', { email, code });

  expect(user.displayName).toBe('Mara Keller');
});

test('a second start keeps the demo as it is', async () => {
  await startAndStop(shared.url);
  const reports = await idsIn(shared.url, 'reports');

  await startAndStop(shared.url);

  expect(reports.length).toBeGreaterThan(100);
  expect(await idsIn(shared.url, 'reports')).toEqual(reports);
});

test('a start that is killed while seeding leaves one whole demo after the next', async () => {
  const DATABASE_URL = await aMissingDatabase();
  const interrupted = npmRun('dev:server', { DATABASE_URL });
  await untilFirstReport(DATABASE_URL);
  await interrupted.kill();

  await startAndStop(DATABASE_URL);

  expect(await idsIn(DATABASE_URL, 'organizations')).toHaveLength(2);
  expect(await idsIn(DATABASE_URL, 'facilities')).toHaveLength(
    FACILITY_TAGS.length,
  );
});

test('one line says what to set when PostgreSQL does not answer', async () => {
  const DATABASE_URL = `postgres://doorpost@127.0.0.1:${await aTakenPort()}/doorpost`;

  expect(await npmRun('dev', { DATABASE_URL }).ended).toEqual(
    oneLineAbout('DATABASE_URL'),
  );
});

test.each(['PORT', 'PREVIEW_PORT'])(
  'one line says to change %s when that port is taken',
  async setting => {
    const dev = npmRun('dev', {
      DATABASE_URL: shared.url,
      [setting]: await aTakenPort(),
    });

    expect(await dev.ended).toEqual(oneLineAbout(setting));
  },
);
