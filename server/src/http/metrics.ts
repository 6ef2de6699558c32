import { timingSafeEqual } from 'node:crypto';
import type { Endpoint } from '@sqo/domain/endpoints';
import { notAllowed } from '@sqo/domain/refusals';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Guard, Router } from './router';
import { sha256 } from './secrets';
import { bearerToken } from './sessions';

const metrics = {
  method: 'GET',
  path: '/metrics',
  summary: "This process's Prometheus metrics, for the bearer of METRICS_TOKEN",
  access: 'operator',
  reply: 'text/plain; version=0.0.4',
} as const satisfies Endpoint;

/** A figure that is read at each scrape. */
export interface Reading {
  name: string;
  help: string;
  read: () => Promise<number> | number;
}

export function serveMetrics(
  app: FastifyInstance,
  router: Router,
  token: string,
  readings: Reading[],
): void {
  const register = new Registry();
  collectDefaultMetrics({ register });
  for (const { name, help, read } of readings) {
    new Gauge({
      name,
      help,
      registers: [register],
      async collect() {
        this.set(await read());
      },
    });
  }
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [register],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, next) => {
    durations.observe(
      { method, route: routeOptions.url, status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    next();
  });

  const guard: Guard = (request) => {
    if (!timingSafeEqual(sha256(bearerToken(request)), sha256(token))) throw notAllowed();
    return 'operator';
  };
  router.add(metrics, () => register.metrics(), { guard, logLevel: 'warn' });
}
