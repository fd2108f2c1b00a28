import {
  idParamsSchema,
  planCancellationSchema,
  plannedTaskSchema,
} from '@doorpost/domain';
import type { Routes } from '../http/routes';
import { cancelPlan } from './write';

export const planRoutes: Routes = async (app, { db }) => {
  app.patch(
    '/planned-tasks/:id',
    {
      config: { access: 'admin', subscription: 'active' },
      schema: {
        summary: 'Cancel a planned task',
        tags: ['Planned tasks'],
        params: idParamsSchema,
        body: planCancellationSchema,
        response: { 200: plannedTaskSchema },
      },
    },
    ({ caller, params }) => cancelPlan(db, caller.orgId, params.id),
  );
};
