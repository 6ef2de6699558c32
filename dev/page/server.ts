import { useEffect, useState } from 'react';

const POLL_MS = 1000;
const commands = new EventTarget();

async function call<Reply>(route: string, init?: RequestInit): Promise<Reply> {
  const response = await fetch(`/dev/api/${route}`, init);
  const reply: unknown = await response.json();
  if (!response.ok) throw new Error((reply as { message: string }).message);
  return reply as Reply;
}

/** Posts to a dev route, and then refreshes everything live. */
export async function command<Reply>(route: string, body: object = {}): Promise<Reply> {
  const reply = await call<Reply>(route, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  commands.dispatchEvent(new Event('done'));
  return reply;
}

interface Live<Value> {
  /** The last reply, once there is one. */
  value?: Value;
  unreachable: boolean;
}

/** What a dev route answers, kept up to date. */
export function useLive<Value>(route: string): Live<Value> {
  const [live, setLive] = useState<Live<Value>>({ unreachable: false });
  useEffect(() => {
    const refresh = (): void =>
      void call<Value>(route).then(
        (value) => setLive({ value, unreachable: false }),
        () => setLive(({ value }) => ({ value, unreachable: true })),
      );
    refresh();
    const timer = setInterval(refresh, POLL_MS);
    commands.addEventListener('done', refresh);
    return () => {
      clearInterval(timer);
      commands.removeEventListener('done', refresh);
    };
  }, [route]);
  return live;
}
