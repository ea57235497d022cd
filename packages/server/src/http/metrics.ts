import fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Histogram, type Registry } from 'prom-client';

export function recordRequestMetrics(app: FastifyInstance, registry: Registry): void {
  const requestDuration = new Histogram({
    name: 'phin_request_duration_seconds',
    help: 'Time from the start of a request to the end of its response',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.001, 0.005, 0.025, 0.1, 0.25, 1, 2.5, 10],
    registers: [registry],
  });
  app.addHook('onResponse', (request, reply, done) => {
    const labels = { method: request.method, route: request.routeOptions.url ?? 'unknown', status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
    done();
  });
}

/** Builds a separate server for Prometheus, so that metrics are never reachable through the public port. */
export function buildMetricsServer(registry: Registry): FastifyInstance {
  collectDefaultMetrics({ register: registry });
  return fastify().get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}
