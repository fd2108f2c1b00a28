import {
  coordinatesSchema,
  foundAddressSchema,
  streetTileSchema,
  tileAddressSchema,
} from '@doorpost/domain';
import type { Routes } from '../http/routes';
import { findAddress } from './findAddress';
import { cutTile } from './tiles/cutTile';

export const geoRoutes: Routes = async (app, { db }) => {
  app.post(
    '/geocode/reverse',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Find the address nearest to a position',
        body: coordinatesSchema,
        response: { 200: foundAddressSchema },
      },
    },
    request => findAddress(db, request.body),
  );

  app.get(
    '/map/tiles/:x/:y',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Get a street tile of the Web Mercator grid at zoom 16',
        params: tileAddressSchema,
        response: { 200: streetTileSchema },
      },
    },
    request => cutTile(db, request.params),
  );
};
