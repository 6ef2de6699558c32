import type { Endpoint } from '@sqo/domain/endpoints';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Clock } from './clock';
import type { Feature } from './feature';
import { accounts } from './features/accounts/feature';
import { calculator } from './features/calculator/feature';
import { cards } from './features/cards/feature';
import { courses } from './features/courses/feature';
import { devices } from './features/devices/feature';
import { explanations } from './features/explanations/feature';
import { exporting } from './features/export/feature';
import { questions } from './features/questions/feature';
import { rooms } from './features/rooms/feature';
import { study } from './features/study/feature';
import { uploads } from './features/uploads/feature';
import { words } from './features/words/feature';
import { serveHealth } from './http/health';
import { loggerOptions, RequestLog, type LogStream } from './http/logging';
import { serveMetrics } from './http/metrics';
import { registerPlugins } from './http/plugins';
import { createRouter } from './http/router';
import type { Mailer } from './mailer';
import type { Recogniser } from './photos/recognition';
import { startServices, type Services } from './services';
import type { Settings } from './settings';
import { createPull, type Feeds } from './sync/pull';
import { createPush, type WriteHandlers } from './sync/push';
import { forgetOldReceipts } from './sync/receipts';
import { serveSync } from './sync/route';
import { socketWrites } from './sync/socketWrites';
import type { ExplanationProvider } from './tutor/provider';

/** What an entry point hands in. It closes them itself, after the server. */
export interface ServerParts {
  settings: Settings;
  provider: ExplanationProvider;
  recogniser: Pick<Recogniser, 'read'>;
  mailer: Mailer;
  clock: Clock;
  /** Standard output, if left out. */
  logStream?: LogStream;
}

export interface Server {
  /** Not yet listening. Closing it stops everything that the server started. */
  app: FastifyInstance;
  services: Services;
  endpoints: Endpoint[];
}

const openApi = {
  method: 'GET',
  path: '/openapi.json',
  summary: 'This document',
  access: 'public',
  reply: 'application/json',
} as const satisfies Endpoint;

async function serveApi(
  api: FastifyInstance,
  services: Services,
  features: Feature[],
): Promise<Endpoint[]> {
  const { settings, db, pool, sessions, sockets, clock, log } = services;
  await registerPlugins(api, settings);
  const router = createRouter(api, sessions);
  if (settings.METRICS_TOKEN) {
    serveMetrics(api, router, settings.METRICS_TOKEN, [
      {
        name: 'sockets_open',
        help: 'Phones connected to this process',
        read: () => sockets.count(),
      },
      {
        name: 'database_waiting',
        help: 'Queries waiting for a connection',
        read: () => pool.waitingCount,
      },
      ...features.flatMap((feature) => feature.metrics ?? []),
    ]);
  }
  serveHealth(router, pool);
  router.add(openApi, () => api.swagger());

  const push = createPush(
    db,
    features.reduce<WriteHandlers>((all, { writes }) => ({ ...all, ...writes }), {}),
    log,
  );
  const pull = createPull(
    pool,
    features.reduce<Feeds>((all, { feeds }) => ({ ...all, ...feeds }), {}),
  );
  serveSync(router, push, pull, clock);
  sockets.serve(router, socketWrites(push));
  for (const feature of features) feature.routes?.(router, pull);
  return router.endpoints;
}

export async function createServer(parts: ServerParts): Promise<Server> {
  const { settings } = parts;
  const app = Fastify({
    logger: loggerOptions(settings.LOG_LEVEL, parts.logStream),
    logController: new RequestLog(),
    trustProxy: settings.TRUST_PROXY,
    requestTimeout: 300_000,
    // Sync and uploads have limits of their own.
    bodyLimit: 64_000,
  });
  const services = await startServices(settings, parts.clock, app.log);
  const explaining = explanations(services, parts.provider);
  const features = [
    accounts(services, parts.mailer),
    uploads(services),
    questions(services, parts.recogniser),
    explaining,
    courses(services),
    words(),
    rooms(services),
    devices(services),
    calculator(services, explaining.explain),
    cards(services),
    study(services),
    exporting(services),
  ];
  app.addHook('preClose', async () => {
    for (const feature of features) await feature.stop?.();
  });
  app.addHook('onClose', () => services.close());

  let endpoints: Endpoint[] = [];
  await app.register(async (api) => {
    endpoints = await serveApi(api, services, features);
  });
  for (const feature of features) await feature.start?.();
  await services.jobs.repeat('forget-receipts', '57 3 * * *', () => forgetOldReceipts(services.db));
  return { app, services, endpoints };
}
