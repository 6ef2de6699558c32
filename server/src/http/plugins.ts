import formbody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { INCOMING_PHOTO } from '@sqo/domain/photos';
import { parseOrRefuse, Refusal, REFUSAL_STATUS } from '@sqo/domain/refusals';
import { SOCKET_WRITES } from '@sqo/domain/sync';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { Settings } from '../settings';
import { refusalFor } from './errors';

const BEARER = { type: 'http', scheme: 'bearer' } as const;

/** What every route of the API shares: parsing, headers, the rate limit and the shape of errors. */
export async function registerPlugins(app: FastifyInstance, settings: Settings): Promise<void> {
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => ({
    value: parseOrRefuse(schema, input),
  }));
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler((error, request, reply) => {
    const { body } = refusalFor(error, request.log);
    return reply.status(REFUSAL_STATUS[body.error]).type('application/json').send(body);
  });
  // Fastify's own handler logs the query, which can hold a reset code.
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is nothing at this address.');
  });
  app.addHook('onRequest', (_request, reply, next) => {
    reply.header('cache-control', 'no-store');
    next();
  });

  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'unsafe-inline'"],
        imgSrc: ['data:'],
        formAction: ["'self'"],
      },
    },
  });
  // Counted by caller once the guard has run, since a whole school can share one address.
  await app.register(rateLimit, {
    hook: 'preParsing',
    max: settings.REQUESTS_PER_MINUTE,
    keyGenerator: (request) => request.caller || request.ip,
  });
  await app.register(formbody);
  await app.register(multipart, {
    throwFileSizeLimit: false,
    limits: { files: 1, fields: 10, fieldSize: 1000, fileSize: INCOMING_PHOTO.bytes },
  });
  await app.register(websocket, { options: { maxPayload: SOCKET_WRITES.bytes } });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Study Question Organizer', version: '1' },
      components: { securitySchemes: { session: BEARER, calculator: BEARER, operator: BEARER } },
    },
  });
}
