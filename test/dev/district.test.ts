import { expect, onTestFinished, test } from 'vitest';
import { importDistrict } from '../../dev/demo/district';
import { DOORS, SPARE_DOORS } from '../../dev/demo/districtDoors';
import { createThrowawayDatabase } from '../../dev/server/databases';
import { connect } from '../../server/src/db/connect';
import { migrate } from '../../server/src/db/migrate';
import { findAddress } from '../../server/src/geo/findAddress';

async function anEmptyDatabase() {
  const { url, drop } = await createThrowawayDatabase();
  const { db } = connect(url);
  onTestFinished(() => db.destroy().then(drop));
  await migrate(db);
  return db;
}

test('each door of the invented district is found under its own address', async () => {
  const db = await anEmptyDatabase();
  await importDistrict({ db });

  for (const { address, ...place } of [...DOORS, ...SPARE_DOORS]) {
    expect(await findAddress(db, place)).toEqual({
      address,
      precision: 'house',
    });
  }
});
