import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createApi, type Api } from '@sqo/app/data/api';
import { emptyTables } from '@sqo/app/data/state';
import { accountEndpoints, type Session } from '@sqo/domain/accounts';
import { Refusal } from '@sqo/domain/refusals';
import {
  sync,
  type CollectionName,
  type AnyRow,
  type ServerEvent,
  type Tables,
  type Write,
} from '@sqo/domain/sync';
import { uploadPhoto } from '@sqo/domain/uploads';
import WebSocket from 'ws';

export const PASSWORD = 'a long enough password';

interface NewQuestion {
  typedText?: string | null;
  courseId?: string | null;
  photo?: Buffer;
}

/** An account that talks straight to the HTTP API, with no outbox. Calls reject with a `Refusal`. */
export interface TestUser extends Session, Api {
  write(...writes: Write[]): Promise<void>;
  upload(id: string, photo: Buffer): Promise<unknown>;
  /** Returns its id. */
  saveQuestion(question?: NewQuestion): Promise<string>;
  /** A fresh fetch of everything in the feed. */
  fetchAll(): Promise<Tables>;
  /** A raw GET with the session. */
  get(path: string): Promise<Response>;
  /** Opens a socket and collects its events. */
  listen(): Promise<{ socket: WebSocket; events: ServerEvent[] }>;
}

export function publicApi(serverUrl: string): Api {
  return createApi({ fetch }, serverUrl);
}

export function photoForm(photo: Buffer): FormData {
  const form = new FormData();
  form.append('photo', new Blob([new Uint8Array(photo)]), 'photo.jpg');
  return form;
}

/** The session at this address, which may be another process of the same server. */
export function userAt(serverUrl: string, { token, userId, email }: Session): TestUser {
  const api = createApi({ fetch }, serverUrl, { token, onEnded() {} });
  const user: TestUser = {
    ...api,
    token,
    userId,
    email,
    async write(...given) {
      const writes = given.map((write) => ({ id: randomUUID(), ...write }));
      const { results } = await api.call(sync, { body: { writes, limit: 1 } });
      const refusal = results.find((result) => result.refusal)?.refusal;
      if (refusal) throw new Refusal(refusal.error, refusal.message, refusal);
    },
    upload: (id, photo) =>
      api.call(uploadPhoto, { params: { id } }, { form: photoForm(photo), timeoutMs: 120_000 }),
    async saveQuestion({
      photo,
      courseId = null,
      typedText = photo ? null : 'Why is the sky blue?',
    } = {}) {
      const id = randomUUID();
      if (photo) await user.upload(id, photo);
      const args = { id, courseId, typedText, hasPhoto: Boolean(photo), createdAt: Date.now() };
      await user.write({ type: 'question.create', args });
      return id;
    },
    async fetchAll() {
      const tables = emptyTables();
      for (let page = await api.call(sync, { body: {} }); ;) {
        for (const { collection, id, row } of page.changes) {
          if (row) tables[collection as CollectionName].set(id, row as AnyRow);
        }
        if (!page.more) return tables as Tables;
        page = await api.call(sync, { body: { cursor: page.cursor } });
      }
    },
    get: (path) => fetch(serverUrl + path, { headers: api.headers }),
    async listen() {
      const events: ServerEvent[] = [];
      const socket = new WebSocket(`${serverUrl}/socket`, ['bearer', token]);
      socket.on('message', (text: Buffer) =>
        events.push(JSON.parse(text.toString()) as ServerEvent),
      );
      await once(socket, 'open');
      return { socket, events };
    },
  };
  return user;
}

export async function signUpAt(
  serverUrl: string,
  email = `${randomUUID().slice(0, 8)}@example.com`,
): Promise<TestUser> {
  const body = { email, password: PASSWORD };
  return userAt(
    serverUrl,
    (await publicApi(serverUrl).call(accountEndpoints.signUp, { body })) as Session,
  );
}
