import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './clock';
import { connect, explainFailure, type Connection } from './db/connection';
import { startJobs, type Jobs } from './db/jobs';
import { migrate } from './db/migrate';
import { createLimits, type Limits } from './http/limits';
import { createSessions, type Sessions } from './http/sessions';
import { createIntake, type Intake } from './photos/intake';
import { createMediaFolder, type MediaFolder } from './photos/mediaFolder';
import type { Settings } from './settings';
import { listenToBus, type Bus } from './sync/bus';
import { createSockets, type Sockets } from './sync/sockets';
import { createTypesetting, type Typesetting } from './typesetting/typesetting';

/** What features stand on. A function that needs only a few of these names them with `Pick`. */
export interface Services extends Connection {
  settings: Settings;
  clock: Clock;
  log: FastifyBaseLogger;
  jobs: Jobs;
  bus: Bus;
  sockets: Sockets;
  sessions: Sessions;
  limits: Limits;
  media: MediaFolder;
  intake: Intake;
  typesetting: Typesetting;
  close(): Promise<void>;
}

/** Connects to the database and brings it up to date. */
export async function startServices(
  settings: Settings,
  clock: Clock,
  log: FastifyBaseLogger,
): Promise<Services> {
  const url = settings.DATABASE_URL;
  const report = (what: string) => (error: unknown) => log.error({ err: error }, what);
  const connection = connect(url, report('database connection lost'));
  const { db } = connection;
  await migrate(db).catch((error: unknown) => {
    throw explainFailure(error, url);
  });
  const jobs = await startJobs(url, report('background work failed'));
  const bus = await listenToBus(url, report('event delivery failed'));
  const sessions = createSessions(connection, clock);
  const intake = createIntake();
  const typesetting = createTypesetting();
  return {
    ...connection,
    settings,
    clock,
    log,
    jobs,
    bus,
    sessions,
    intake,
    typesetting,
    sockets: createSockets(bus, sessions),
    limits: createLimits(db, clock),
    media: createMediaFolder(settings.MEDIA_DIR),
    async close() {
      await jobs.stop();
      await Promise.all([bus.close(), intake.close(), typesetting.close(), db.destroy()]);
    },
  };
}
