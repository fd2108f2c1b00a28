import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { SECOND } from '@doorpost/domain';
import { connect } from '../db/connect';
import { isDatabaseUnavailable } from '../db/errors';
import { migrate } from '../db/migrate';
import { importRegion, type ImportCounts } from './import/importRegion';
import { readExtract } from './import/readExtract';

const USAGE = 'Usage: npm run geo:import -- FILE --region NAME';

function readArguments(): { file: string; region: string } {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { region: { type: 'string' } },
  });
  const [file, ...surplus] = positionals;
  const region = values.region?.trim().toLowerCase();
  if (!file || !region || surplus.length > 0) {
    throw new Error(USAGE);
  }
  // npm runs a script in its package's folder. INIT_CWD is where the operator stands.
  return { file: resolve(process.env.INIT_CWD ?? '', file), region };
}

function describe(counts: ImportCounts): string {
  return Object.entries(counts)
    .map(([things, count]) => `${things}: ${count.toLocaleString('en-GB')}`)
    .join(', ');
}

function progressEverySecond(): (counts: ImportCounts) => void {
  let shownAt = 0;
  return counts => {
    if (Date.now() - shownAt >= SECOND) {
      shownAt = Date.now();
      console.log(`  ${describe(counts)}`);
    }
  };
}

async function run(): Promise<void> {
  const { file, region } = readArguments();
  const features = readExtract(file);
  if (!process.env.DATABASE_URL) {
    throw new Error(
      'Set DATABASE_URL to the address of the server’s database.',
    );
  }
  const { db } = connect(process.env.DATABASE_URL);
  try {
    await migrate(db);
    console.log(`Importing ${file}`);
    const counts = await importRegion(
      db,
      region,
      features,
      progressEverySecond(),
    );
    console.log(`Imported "${region}" (${describe(counts)}).`);
  } finally {
    await db.destroy();
  }
}

await run().catch((error: NodeJS.ErrnoException) => {
  console.error(
    isDatabaseUnavailable(error)
      ? `PostgreSQL is not available at DATABASE_URL (${error.message || error.code}).`
      : error.message,
  );
  console.error('The map data is unchanged.');
  process.exitCode = 1;
});
