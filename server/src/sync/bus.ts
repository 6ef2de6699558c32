import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import pg from 'pg';
import type { Db } from '../db/connection';

/** A kind of news between server processes. `News` holds ids only. */
export interface Topic<News extends object> {
  name: string;
  readonly news?: News;
}

export interface Bus {
  on<News extends object>(topic: Topic<News>, listener: (news: News) => unknown): () => void;
  close(): Promise<void>;
}

/** Heard after the connection was down, and so news may have been missed. */
export const RECONNECTED: Topic<object> = { name: 'reconnected' };

/** Tells every process, this one too, if and when the transaction commits. */
export async function announce<News extends object>(
  tx: Db,
  topic: Topic<News>,
  news: News,
): Promise<void> {
  await sql`select pg_notify('bus', ${JSON.stringify({ ...news, topic: topic.name })})`.execute(tx);
}

export async function listenToBus(url: string, onError: (error: unknown) => void): Promise<Bus> {
  const emitter = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function listen(): Promise<void> {
    client = new pg.Client({
      connectionString: url,
      keepAlive: true,
      keepAliveInitialDelayMillis: 30_000,
    });
    client.on('error', onError).once('end', listenAgain);
    client.on('notification', ({ payload = '{}' }) => {
      const news = JSON.parse(payload) as { topic: string };
      emitter.emit(news.topic, news);
    });
    await client.connect();
    await client.query('listen bus');
  }

  function listenAgain(): void {
    retry = setTimeout(
      () => void listen().then(() => emitter.emit(RECONNECTED.name, {}), onError),
      1000,
    );
  }

  await listen();
  return {
    on(topic, listener) {
      const hear = (news: Parameters<typeof listener>[0]): void =>
        void Promise.resolve(news).then(listener).catch(onError);
      emitter.on(topic.name, hear);
      return () => emitter.off(topic.name, hear);
    },
    async close() {
      clearTimeout(retry);
      await client.off('end', listenAgain).end();
    },
  };
}
