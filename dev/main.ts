import { fileURLToPath } from 'node:url';
import { createServer } from '@sqo/server/createServer';
import { createSmtpMailer } from '@sqo/server/mailer';
import { createRecogniser } from '@sqo/server/photos/recognition';
import { exitWith, readSettings, SetupError, type Settings } from '@sqo/server/settings';
import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import { watchBundle } from './bundle';
import { prepareDatabase } from './database';
import { createFakeProvider } from './fakeProvider';
import { openMailbox } from './mailbox';
import { devRoutes } from './routes/api';
import { pageRoutes } from './routes/pages';
import { withFailureSwitch } from './routes/tutor';

/** Returns the address to open. */
async function listen(app: FastifyInstance, { HOST, PORT }: Settings): Promise<string> {
  const address = await app
    .listen({ host: HOST, port: PORT })
    .catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EADDRINUSE') throw error;
      throw new SetupError(`Port ${PORT} is in use. Choose another: PORT=${PORT + 1} npm run dev`);
    });
  return address.replace('127.0.0.1', 'localhost');
}

async function main(): Promise<void> {
  const mailbox = await openMailbox();
  const settings = readSettings({
    PUBLIC_URL: 'http://localhost',
    MEDIA_DIR: fileURLToPath(new URL('../.data/media', import.meta.url)),
    MAIL_FROM: 'study@localhost',
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: await prepareDatabase(),
    SMTP_URL: mailbox.url,
  });
  const bundle = await watchBundle();

  const tutor = {
    description: 'Explanations are samples. Set MODEL_URL for a real model.',
    failing: false,
  };
  const recogniser = createRecogniser();
  const [{ app, services }] = await Promise.all([
    createServer({
      settings,
      provider: withFailureSwitch(createFakeProvider(), tutor),
      recogniser,
      mailer: createSmtpMailer(settings),
      clock: Date,
    }),
    bundle.ready,
  ]);
  await app.register(pageRoutes, { folder: bundle.folder });
  await app.register(devRoutes, { prefix: '/dev/api', services, bundle, mailbox, tutor });

  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    await app.close();
    await Promise.all([bundle.close(), mailbox.close(), recogniser.close()]);
  });

  // Listening comes last, so that /health answers only once everything is ready.
  const address = await listen(app, settings);
  if (!process.env.PUBLIC_URL) settings.PUBLIC_URL = address;
  console.log(`Study Question Organizer is at ${address}\n${tutor.description}`);
}

main().catch(exitWith);
