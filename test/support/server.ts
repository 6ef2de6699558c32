import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Api } from '@sqo/app/data/api';
import { dateOn, type Clock } from '@sqo/server/clock';
import { createServer, type Server, type ServerParts } from '@sqo/server/createServer';
import type { Db } from '@sqo/server/db/connection';
import { firstAllowance } from '@sqo/server/features/allowance/allowance';
import { createSmtpMailer } from '@sqo/server/mailer';
import { readSettings } from '@sqo/server/settings';
import { createFakeProvider, type FakeProvider } from '../../dev/fakeProvider';
import { openMailbox, type Mailbox } from '../../dev/mailbox';
import { createTestDatabase } from './database';
import { publicApi, signUpAt, userAt, type TestUser } from './user';

/** Runs like a real clock, from wherever it was moved to. */
export interface TestClock extends Clock {
  advance(ms: number): void;
  set(time: number): void;
}

/** A database, a media folder and a mailbox, and the settings that name them. */
export interface Site {
  env: Record<string, string>;
  mailbox: Mailbox;
  close(): Promise<void>;
}

export interface TestServer extends Server {
  url: string;
  site: Site;
  db: Db;
  clock: TestClock;
  /** In use unless another `provider` was given. */
  fake: FakeProvider;
  mailbox: Mailbox;
  logs: string[];
  /** With no session. */
  api: Api;
  signUp(email?: string): Promise<TestUser>;
  /** An account with no password, made straight in the database: for when thousands are needed. */
  addAccount(): Promise<TestUser>;
  close(): Promise<void>;
}

export interface TestServerOptions extends Partial<Pick<ServerParts, 'provider' | 'recogniser'>> {
  /** Settings, as the environment would give them. */
  env?: Record<string, string>;
  /** Another server's, to share its database and media. */
  site?: Site;
  /** Where the clock starts. */
  startAt?: number;
  /** Runs before the server listens. */
  extend?: (server: Server) => Promise<void>;
}

export async function openSite(): Promise<Site> {
  const database = await createTestDatabase();
  const media = await mkdtemp(join(tmpdir(), 'study-media-'));
  const mailbox = await openMailbox();
  return {
    mailbox,
    env: {
      DATABASE_URL: database.url,
      MEDIA_DIR: media,
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'study@example.org',
      PUBLIC_URL: 'http://localhost',
    },
    async close() {
      await Promise.all([
        database.drop(),
        mailbox.close(),
        rm(media, { recursive: true, force: true }),
      ]);
    },
  };
}

function createTestClock(): TestClock {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    advance: (ms) => void (offset += ms),
    set: (time) => void (offset = time - Date.now()),
  };
}

/** The real server, in this process and on a port of its own. It recognises no text unless told to. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const site = options.site ?? (await openSite());
  const settings = readSettings({ ...site.env, ...options.env });
  const clock = createTestClock();
  if (options.startAt) clock.set(options.startAt);
  const fake = createFakeProvider();
  const logs: string[] = [];
  const server = await createServer({
    settings,
    clock,
    provider: options.provider ?? fake,
    recogniser: options.recogniser ?? { read: () => Promise.resolve('') },
    mailer: createSmtpMailer(settings),
    logStream: { write: (line) => void logs.push(line) },
  });
  await options.extend?.(server);
  const url = await server.app.listen({ host: '127.0.0.1', port: Number(options.env?.PORT ?? 0) });
  settings.PUBLIC_URL = options.env?.PUBLIC_URL ?? url;
  return {
    ...server,
    url,
    site,
    clock,
    fake,
    logs,
    db: server.services.db,
    mailbox: site.mailbox,
    api: publicApi(url),
    signUp: (email) => signUpAt(url, email),
    async addAccount() {
      const { db, sessions } = server.services;
      const userId = randomUUID();
      const email = `${userId}@example.com`;
      await db
        .insertInto('users')
        .values({ id: userId, email, createdAt: dateOn(clock), ...firstAllowance(server.services) })
        .execute();
      return userAt(url, { userId, email, token: await sessions.start(db, userId) });
    },
    async close() {
      const closing = server.app.close();
      server.app.server.closeAllConnections();
      await closing;
      if (!options.site) await site.close();
    },
  };
}
