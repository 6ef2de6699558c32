import { createApi, unreachable, type Api } from '@sqo/app/data/api';
import type { Network } from '@sqo/app/data/host';
import { calculatorEndpoints as calls, type Claim } from '@sqo/domain/calculator';
import type { PinChange, Readings } from '@sqo/domain/devices';
import type { InputOf } from '@sqo/domain/endpoints';
import { Refusal, refusalBody } from '@sqo/domain/refusals';

/** What the operator puts into a calculator. */
export interface Identity {
  id: string;
  secret: string;
}

/** A photo is a `data:` address, so that it can wait in storage with the rest. */
export type Errand =
  | { kind: 'question'; text: string; photo?: string; createdAt: number }
  | { kind: 'message'; text: string; photo?: string; roomId: string }
  | { kind: 'word'; text: string; photo?: never };

/** An errand keeps the claim under which it was made, and one id however often it is sent. */
export type Queued = Errand & { id: string; claimId: string };

interface Picture {
  png: Blob;
  isLast: boolean;
}

type Pictured = typeof calls.page | typeof calls.messagePhoto;

/** The calculator's side of the protocol. Each call rejects only with a `Refusal`. */
export interface Protocol extends Pick<Api, 'call'> {
  /** Reports the readings, and acknowledges each PIN change that is offered. */
  sync(readings: Readings, onPinChange?: (change: PinChange) => void): Promise<Claim | null>;
  deliver(queued: Queued): Promise<unknown>;
  picture<E extends Pictured>(endpoint: E, input: InputOf<E>): Promise<Picture>;
}

export function speakProtocol(
  network: Pick<Network, 'fetch'>,
  serverUrl: string,
  identity: Identity,
): Protocol {
  const api = createApi(network, serverUrl, { token: identity.secret, onEnded() {} });
  return {
    ...api,

    async sync(readings, onPinChange) {
      const params = { id: identity.id };
      let { claim, serverTime } = await api.call(calls.status, { params, body: readings });
      while (claim?.pinOffer) {
        const { change: pinAck, number } = claim.pinOffer;
        onPinChange?.(pinAck);
        const body = { pinAck, number, at: serverTime };
        ({ claim, serverTime } = await api.call(calls.status, { params, body }));
      }
      return claim;
    },

    async deliver({ id, claimId, text, photo, ...errand }) {
      const [params, hasPhoto] = [{ id, claimId }, photo !== undefined];
      if (photo) {
        const form = new FormData();
        const bytes = Uint8Array.from(atob(photo.split(',')[1] ?? ''), (c) => c.charCodeAt(0));
        form.append('photo', new Blob([bytes]));
        await api.call(calls.upload, { params }, { form });
      }
      switch (errand.kind) {
        case 'question': {
          const body = { typedText: text, hasPhoto, createdAt: errand.createdAt };
          return api.call(calls.capture, { params, body });
        }
        case 'message': {
          const inRoom = { ...params, roomId: errand.roomId };
          return api.call(calls.send, { params: inRoom, body: { text, hasPhoto } });
        }
        case 'word':
          return api.call(calls.useWord, { params, body: { word: text } });
      }
    },

    async picture(endpoint, input) {
      const response = await network
        .fetch(api.urlOf(endpoint, input), { headers: api.headers })
        .catch(() => Promise.reject(unreachable()));
      if (!response.ok) {
        const refusal = refusalBody.parse(await response.json());
        throw new Refusal(refusal.error, refusal.message, refusal);
      }
      return { png: await response.blob(), isLast: response.headers.get('last-page') !== 'false' };
    },
  };
}
