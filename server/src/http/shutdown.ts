import { SECOND } from '@doorpost/domain';
import type { FastifyInstance } from 'fastify';

const SWEEP_EVERY = SECOND / 10;
// Process managers commonly kill after 30 s.
const LONGEST_WAIT = 25 * SECOND;

/**
 * `app.close()` waits for every connection, and hangs up only on those that are idle when it is
 * called. One that was busy then would stay open for its whole keep-alive time.
 */
export function hangUpWhileClosing(app: FastifyInstance): void {
  const { server } = app;
  app.addHook('preClose', async () => {
    const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_EVERY);
    const deadline = setTimeout(
      () => server.closeAllConnections(),
      LONGEST_WAIT,
    );
    server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
  });
}
