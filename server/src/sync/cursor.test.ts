import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { beforeEach, describe, expect, it } from 'vitest';
import { aSite, syncOf } from '../../test/reports';
import { server, useServer } from '../../test/server';

useServer();

let site;
beforeEach(async () => {
  site = await aSite();
});

const everything = () => ({
  full: true,
  facilities: [{ id: site.facility.id }],
});

function runReset(DATABASE_URL) {
  const command = fileURLToPath(new URL('resetCommand.ts', import.meta.url));
  return promisify(execFile)(process.execPath, ['--import', 'tsx', command], {
    env: { ...process.env, DATABASE_URL },
  });
}

describe('a phone gets a full sync', () => {
  it.each(['nonsense', '0', '2026-01-01T00:00:00Z', '\u0000.1'])(
    'for the cursor %j',
    async cursor => {
      expect(await syncOf(site, cursor)).toMatchObject(everything());
    },
  );

  it('for the cursor of another organization', async () => {
    const { cursor } = await syncOf(await aSite());

    expect(await syncOf(site, cursor)).toMatchObject(everything());
  });

  it('for a cursor that is ahead of the database', async () => {
    const { cursor } = await syncOf(site);
    await server.db
      .updateTable('changeCounters')
      .set({ changeNo: 1 })
      .where('orgId', '=', site.owner.orgId)
      .execute();

    expect(await syncOf(site, cursor)).toMatchObject(everything());
  });

  it('once after the reset command', async () => {
    const { cursor } = await syncOf(site);
    await runReset(server.databaseUrl);

    const first = await syncOf(site, cursor);

    expect(first).toMatchObject(everything());
    expect((await syncOf(site, first.cursor)).full).toBe(false);
  });
});

it('the reset command says what to set when it has no database', async () => {
  await expect(runReset('')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Set DATABASE_URL'),
  });
});
