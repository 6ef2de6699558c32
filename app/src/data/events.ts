import {
  HEARTBEAT_MS,
  socket as endpoint,
  type SentWrite,
  type ServerEvent,
} from '@sqo/domain/sync';
import type { Network, Socket } from './host';
import { backoff, type Pace } from './pace';

/** The phone's one socket, which reconnects by itself. */
export interface Events {
  /** Returns a way to stop listening. */
  listen: (listener: (event: ServerEvent) => void) => () => void;
  /** False if the socket is not open. True does not mean that the write will arrive. */
  send: (write: SentWrite) => boolean;
  setConnected(connected: boolean): void;
}

interface EventParts {
  network: Network;
  serverUrl: string;
  token: string;
  pace: Pace;
  onLive: (live: boolean) => void;
}

export function createEvents({ network, serverUrl, token, pace, onLive }: EventParts): Events {
  const listeners = new Set<(event: ServerEvent) => void>();
  let current: Socket | undefined;
  let isOpen = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function after(ms: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function hangUp(): void {
    const socket = current;
    current = undefined;
    isOpen = false;
    clearTimeout(timer);
    socket?.close();
    onLive(false);
  }

  function tryLater(): void {
    hangUp();
    after(backoff(pace, ++failures), connect);
  }

  function connect(): void {
    const expectMore = (): void => after(2.5 * HEARTBEAT_MS, tryLater);
    const url = serverUrl.replace(/^http/, 'ws') + endpoint.path;
    const socket = network.openSocket(url, ['bearer', token], {
      onOpen() {
        if (socket !== current) return;
        isOpen = true;
        failures = 0;
        onLive(true);
      },
      onMessage(text) {
        if (socket !== current) return;
        expectMore();
        const event = JSON.parse(text) as ServerEvent;
        listeners.forEach((listener) => listener(event));
      },
      onClose() {
        if (socket === current) tryLater();
      },
    });
    current = socket;
    expectMore();
  }

  return {
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    send(write) {
      if (isOpen) current?.send(JSON.stringify(write));
      return isOpen;
    },
    setConnected(connected) {
      if (!connected) hangUp();
      else if (!current) connect();
    },
  };
}
