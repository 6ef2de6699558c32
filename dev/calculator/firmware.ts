import { calculatorEndpoints as calls } from '@sqo/domain/calculator';
import type { PinChange } from '@sqo/domain/devices';
import { messageOf, Refusal, type RefusalCode } from '@sqo/domain/refusals';
import { v4 as uuid } from 'uuid';
import { eraseOwner, tell, useFlash, useRam } from './memory';
import { speakProtocol, type Errand, type Protocol, type Queued } from './protocol';

/** Photos wait in `localStorage`, which holds only a few megabytes. */
const PHOTOS_QUEUED = 10;

const PIN_NEWS: Record<PinChange, string> = {
  pendingSet: 'Explain now needs the PIN.',
  pendingChange: 'The PIN has changed.',
  pendingRemove: 'The PIN has been removed.',
};

/** Sending the same thing again would only be refused again. */
const FINAL: RefusalCode[] = ['invalid', 'not_allowed', 'over_limit', 'too_large', 'bad_photo'];

const radio: typeof fetch = (...request) =>
  useFlash.getState().offline ? Promise.reject(new TypeError('Wi-Fi is off')) : fetch(...request);

export function protocol(): Protocol {
  const { identity } = useFlash.getState();
  if (!identity) throw new Refusal('unreachable', 'Starting…');
  return speakProtocol({ fetch: radio }, location.origin, identity);
}

async function deliver(queued: Queued): Promise<void> {
  await protocol()
    .deliver(queued)
    .catch((refusal: Refusal) => {
      if (!FINAL.includes(refusal.body.error) || refusal.body.reason === 'suspended') throw refusal;
      tell(`Not sent: ${refusal.message}`);
    });
  useFlash.setState(({ queue }) => ({ queue: queue.filter(({ id }) => id !== queued.id) }));
}

export async function fetchWords(claimId: string): Promise<void> {
  useFlash.setState(await protocol().call(calls.words, { params: { claimId } }));
}

async function deliverAll(): Promise<void> {
  for (const queued of useFlash.getState().queue) await deliver(queued);
  useRam.setState(({ syncs }) => ({ syncs: syncs + 1 }));
}

async function report(): Promise<void> {
  const { readings, claim: before } = useFlash.getState();
  const claim = await protocol().sync(readings, (change) => tell(PIN_NEWS[change]));
  if (claim?.id !== before?.id) eraseOwner();
  const { identity, code } = useFlash.getState();
  if (claim) {
    useFlash.setState({ claim });
    await deliverAll();
    await fetchWords(claim.id);
  } else if (identity && (code?.expiresAt ?? 0) <= Date.now()) {
    const input = { params: { id: identity.id }, body: readings };
    useFlash.setState({ code: await protocol().call(calls.claimCode, input) });
  }
}

let lastTurn = Promise.resolve(true);

/** One exchange at a time, so that the queue keeps its order. Tells whether it got through. */
function inTurn(exchange: () => unknown): Promise<boolean> {
  lastTurn = lastTurn.then(exchange).then(
    () => true,
    (failure: unknown) => {
      tell(messageOf(failure));
      // The database was made anew, so the calculator goes back to the factory.
      if (failure instanceof Refusal && failure.body.error === 'signed_out') replaceCalculator();
      return false;
    },
  );
  return lastTurn;
}

let nextSync: Promise<boolean> | undefined;

/** Reports its status, takes up a PIN change and sends what is queued. */
export function sync(): Promise<boolean> {
  return (nextSync ??= inTurn(() => {
    nextSync = undefined;
    return report();
  }));
}

export function sendQueue(): Promise<boolean> {
  return inTurn(deliverAll);
}

/** Waits for the exchange under way, which would leave the old one's code or claim behind. */
export function replaceCalculator(): void {
  void inTurn(() => {
    eraseOwner();
    useFlash.setState({ identity: null });
  });
}

/** Keeps an errand until the server has it. Returns its id. */
export function enqueue(claimId: string, errand: Errand): string {
  const { queue, offline } = useFlash.getState();
  if (errand.photo && queue.filter(({ photo }) => photo).length >= PHOTOS_QUEUED) {
    throw new Refusal('over_limit', 'The memory is full. Sync first.');
  }
  const id = uuid();
  useFlash.setState({ queue: [...queue, { ...errand, id, claimId }] });
  if (!offline) void sendQueue();
  return id;
}

/** Does what a key asks, and shows why if it fails. */
export function attempt(work: () => unknown): void {
  Promise.resolve()
    .then(work)
    .catch((failure: unknown) => tell(messageOf(failure)));
}
