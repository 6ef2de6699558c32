import closeWithGrace from 'close-with-grace';
import { createAlgebra } from './algebra/algebra';
import { createServer } from './createServer';
import { createSmtpMailer } from './mailer';
import { createRecogniser } from './photos/recognition';
import { exitWith, readSettings } from './settings';
import { createRunner } from './tutor/runner';
import { createTutor } from './tutor/tutor';

/** Longer than background jobs are given to finish. */
const SHUTDOWN_MS = 20_000;

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const algebra = createAlgebra();
  const recogniser = createRecogniser();
  const runner = createRunner(settings);
  const starting = createServer({
    settings,
    recogniser,
    provider: createTutor(algebra, runner),
    mailer: createSmtpMailer(settings),
    clock: Date,
  });
  const [{ app }] = await Promise.all([
    starting,
    algebra.warm(),
    starting.then(({ services }) => services.typesetting.warm()),
  ]);
  closeWithGrace({ delay: SHUTDOWN_MS, logger: app.log }, async ({ err, signal }) => {
    if (err) app.log.error({ err }, 'shutting down after an error');
    else app.log.info({ signal }, 'shutting down');
    // A connection that is busy now would otherwise be kept alive after its reply.
    setInterval(() => app.server.closeIdleConnections(), 100).unref();
    await app.close();
    await Promise.all([algebra.close(), recogniser.close()]);
  });
  if (!runner) app.log.warn('MODEL_URL is not set, so only typed algebra can be explained');
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

await main().catch(exitWith);
