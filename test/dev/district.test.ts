import { beforeAll, expect, test } from 'vitest';
import { importDistrict } from '../../dev/demo/district';
import { DOORS, SPARE_DOORS } from '../../dev/demo/districtDoors';
import { findAddress } from '../../server/src/geo/findAddress';
import { server, useServer } from '../../server/test/server';

useServer();
beforeAll(() => importDistrict(server));

test('each door of the invented district is found under its own address', async () => {
  for (const { address, ...place } of [...DOORS, ...SPARE_DOORS]) {
    expect(await findAddress(server.db, place)).toEqual({
      address,
      precision: 'house',
    });
  }
});
