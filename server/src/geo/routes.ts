import { coordinatesSchema, foundAddressSchema } from '@doorpost/domain';
import type { Routes } from '../http/routes';
import { findAddress } from './findAddress';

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
};
