import {
  facilityChangeSchema,
  facilitySchema,
  idParamsSchema,
  newFacilitySchema,
} from '@doorpost/domain';
import { NO_CONTENT, type Routes } from '../http/routes';
import { runEdit, softDelete } from '../setup/syncedRows';
import { changeFacility, registerFacility } from './facilities';

const tags = ['Facilities'];

export const facilityRoutes: Routes = async (app, { db, now }) => {
  app.post(
    '/facilities',
    {
      // Signed reports may be waiting on the facility, and a lapse must not strand them.
      config: { access: 'member', subscription: 'everPaid' },
      schema: {
        summary: 'Register a facility; idempotent on its id',
        tags,
        body: newFacilitySchema,
        response: { 201: facilitySchema },
      },
    },
    async ({ caller, body }, reply) => {
      const facility = await runEdit(db, caller.orgId, edit =>
        registerFacility(edit, body, caller.userId),
      );
      return reply.status(201).send(facility);
    },
  );

  app.patch(
    '/facilities/:id',
    {
      schema: {
        summary: 'Edit a facility, or bind it to another tag',
        tags,
        params: idParamsSchema,
        body: facilityChangeSchema,
        response: { 200: facilitySchema },
      },
    },
    ({ caller, params, body }) =>
      runEdit(db, caller.orgId, edit => changeFacility(edit, params.id, body)),
  );

  app.delete(
    '/facilities/:id',
    {
      schema: {
        summary: 'Delete a facility, which frees its tag and keeps its reports',
        tags,
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    async ({ caller, params }, reply) => {
      await runEdit(db, caller.orgId, edit =>
        softDelete(edit, 'facilities', params.id, now()),
      );
      return reply.status(204).send();
    },
  );
};
