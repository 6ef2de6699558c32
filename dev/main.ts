import { fileURLToPath } from 'node:url';
import { createAlgebra } from '@sqo/server/algebra/algebra';
import { createServer } from '@sqo/server/createServer';
import { createSmtpMailer } from '@sqo/server/mailer';
import { createRecogniser } from '@sqo/server/photos/recognition';
import { exitWith, readSettings, SetupError, type Settings } from '@sqo/server/settings';
import { createRunner } from '@sqo/server/tutor/runner';
import { algebraBefore, createTutor } from '@sqo/server/tutor/tutor';
import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import { watchBundle } from './bundle';
import { prepareDatabase } from './database';
import { createFakeProvider } from './fakeProvider';
import { openMailbox } from './mailbox';
import { devRoutes } from './routes/api';
import { pageRoutes } from './routes/pages';
import { withFailureSwitch } from './routes/tutor';

function describeTutor({ MODEL_URL }: Settings): string {
  return MODEL_URL
    ? `Explanations are real, with the model at ${new URL(MODEL_URL).origin}.`
    : 'Typed algebra is really solved. Anything else gets a sample explanation until you set MODEL_URL.';
}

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

  const algebra = createAlgebra();
  const runner = createRunner(settings);
  const provider = runner
    ? createTutor(algebra, runner)
    : algebraBefore(algebra, createFakeProvider());
  const tutor = { description: describeTutor(settings), failing: false };
  const recogniser = createRecogniser();
  const starting = createServer({
    settings,
    provider: withFailureSwitch(provider, tutor),
    recogniser,
    mailer: createSmtpMailer(settings),
    clock: Date,
  });
  const [{ app, services }] = await Promise.all([
    starting,
    bundle.ready,
    algebra.warm(),
    starting.then((server) => server.services.typesetting.warm()),
  ]);
  await app.register(pageRoutes, { folder: bundle.folder });
  await app.register(devRoutes, { prefix: '/dev/api', services, bundle, mailbox, tutor });

  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    // A browser keeps spare connections open, which would hold the server up.
    setInterval(() => app.server.closeAllConnections(), 100);
    await app.close();
    // Algebra's child ends with this process. Ctrl-C reaches it too, and closing it then can hang.
    await Promise.all([bundle.close(), mailbox.close(), recogniser.close()]);
  });

  // Listening comes last, so that /health answers only once everything is ready.
  const address = await listen(app, settings);
  if (!process.env.PUBLIC_URL) settings.PUBLIC_URL = address;
  console.log(`Study Question Organizer is at ${address}\n${tutor.description}`);
}

main().catch(exitWith);
