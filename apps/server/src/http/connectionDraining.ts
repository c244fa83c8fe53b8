import type { FastifyInstance } from 'fastify';

const DRAIN_INTERVAL_MILLISECONDS = 100;

/** Fastify closes idle connections only once, so one that is busy at shutdown would stay open for its keep-alive timeout. */
export function registerConnectionDraining(app: FastifyInstance): void {
  let timer: NodeJS.Timeout | undefined;
  app.addHook('preClose', async () => {
    timer = setInterval(() => app.server.closeIdleConnections(), DRAIN_INTERVAL_MILLISECONDS);
  });
  app.addHook('onClose', async () => clearInterval(timer));
}
