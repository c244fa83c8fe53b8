import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_INTERVAL_MILLISECONDS = 100;
const GRACE_PERIOD_MILLISECONDS = 10_000;

/**
 * Bounds the time that `app.close` takes. By itself, Fastify waits for the keep-alive timeout of a connection that
 * was busy at shutdown, and for the header timeout of one that never sent a request.
 */
export function registerConnectionDraining(app: FastifyInstance): void {
  const timers: NodeJS.Timeout[] = [];
  app.addHook('preClose', async () => {
    timers.push(setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MILLISECONDS));
    timers.push(setTimeout(() => app.server.closeAllConnections(), GRACE_PERIOD_MILLISECONDS));
  });
  app.addHook('onClose', async () => timers.forEach((timer) => clearTimeout(timer)));
}
