import { sql } from 'kysely';
import { NO_CONTENT, type Routes } from './routes';

export const healthRoutes: Routes = async (app, { db }) => {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      // Phones and load balancers ask all the time.
      logLevel: 'error',
      schema: {
        summary: 'Check that the server and its database answer',
        tags: ['Server'],
        response: NO_CONTENT,
      },
    },
    async (_request, reply) => {
      await sql`select 1`.execute(db);
      return reply.status(204).send();
    },
  );
};
