import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** The app may be pointed at any server. The HEIC decoder makes its worker from a blob, and uses eval. */
const POLICY = [
  "default-src 'self'",
  "script-src 'self' 'unsafe-eval'",
  "worker-src 'self' blob:",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  'connect-src * blob: data:',
  "frame-ancestors 'self'",
].join('; ');

/** Serves the dev page at `/` and a phone alone at `/dev/phone/`. */
export async function pageRoutes(
  app: FastifyInstance,
  { folder }: { folder: string },
): Promise<void> {
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('content-security-policy', POLICY);
  });
  await app.register(fastifyStatic, { root: folder, prefix: '/dev/', redirect: true });
  await app.register(fastifyStatic, {
    root: `${folder}/assets`,
    prefix: '/dev/assets/',
    decorateReply: false,
    immutable: true,
    maxAge: '1d',
  });
  app.get('/', (_request, reply) => reply.sendFile('index.html'));
}
