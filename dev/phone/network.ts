import type { Network, Socket, SocketListener } from '@sqo/app/data/host';
import { createStore } from 'zustand/vanilla';
import { switches } from '../switches';

/** The offline switch also cuts what is under way, as losing the signal would. */
export function browserNetwork(phoneName: string): Network {
  const online = createStore(() => true);
  let connection = new AbortController();
  online.subscribe((isOnline) => {
    if (isOnline) connection = new AbortController();
    else connection.abort(new TypeError('Failed to fetch'));
  });

  const update = (): void =>
    online.setState(navigator.onLine && !switches.getState().offline[phoneName]);
  update();
  switches.subscribe(update);
  window.addEventListener('online', update);
  window.addEventListener('offline', update);

  return {
    async fetch(input, init) {
      const request = new Request(input, init);
      return fetch(request, { signal: AbortSignal.any([request.signal, connection.signal]) });
    },
    openSocket: (url, protocols, listener) =>
      openSocket(url, protocols, listener, connection.signal),
    watch(_serverUrl, onChange) {
      onChange(online.getState());
      return online.subscribe((isOnline) => onChange(isOnline));
    },
  };
}

function openSocket(
  url: string,
  protocols: string[],
  listener: SocketListener,
  cut: AbortSignal,
): Socket {
  if (cut.aborted) {
    setTimeout(() => listener.onClose());
    return { send() {}, close() {} };
  }
  const socket = new WebSocket(url, protocols);
  const close = (): void => socket.close();
  cut.addEventListener('abort', close);
  socket.onopen = () => listener.onOpen();
  socket.onmessage = ({ data }) => listener.onMessage(String(data));
  socket.onclose = () => {
    cut.removeEventListener('abort', close);
    listener.onClose();
  };
  return socket;
}
