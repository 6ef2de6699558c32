import { once } from 'node:events';
import { createServer } from 'node:https';
import { createProxyServer } from 'http-proxy-3';
import { generate } from 'selfsigned';
import { Agent, fetch as fetchWith } from 'undici';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { startServerProcess } from '../support/process';
import { openSite } from '../support/server';
import { signUpAt } from '../support/user';

const METRICS_TOKEN = 'for-the-operator-only';
const PUBLIC_URL = 'https://study.example.org';

let site, server;
beforeAll(async () => {
  site = await openSite();
  server = await startServerProcess(site, {
    METRICS_TOKEN,
    LOG_LEVEL: 'debug',
    PUBLIC_URL: `${PUBLIC_URL}/`,
  });
});
afterAll(() => server.kill().then(site.close));

async function httpsProxyTo(target) {
  const { private: key, cert } = await generate([{ name: 'commonName', value: 'localhost' }], {
    algorithm: 'sha256',
  });
  const proxy = createProxyServer({ target, headers: { 'x-forwarded-for': '203.0.113.7' } });
  const front = createServer({ key, cert }, (request, response) => proxy.web(request, response))
    .on('upgrade', (request, socket, head) => proxy.ws(request, socket, head))
    .listen(0, '127.0.0.1');
  await once(front, 'listening');
  onTestFinished(() => void front.close());
  return { url: `https://localhost:${front.address().port}`, ca: cert };
}

test('each missing or faulty setting is named', async () => {
  await expect(startServerProcess(site, { MEDIA_DIR: ' ', PORT: 'eighty' })).rejects.toThrow(
    'exited with 1: MEDIA_DIR: must be set, like /var/lib/study/media\nPORT: must be a number\n',
  );
});

test('behind an HTTPS proxy, sockets, client addresses and reset links are right', async () => {
  const { url, ca } = await httpsProxyTo(server.url);
  const user = await signUpAt(server.url);
  const socket = new WebSocket(`${url}/socket`, ['bearer', user.token], { ca });
  await once(socket, 'open');
  const [[event]] = await Promise.all([once(socket, 'message'), user.saveQuestion()]);
  expect(JSON.parse(event)).toEqual({ type: 'changed' });
  socket.close();

  await fetchWith(`${url}/auth/reset`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-host': 'elsewhere.example' },
    body: JSON.stringify({ email: user.email }),
    dispatcher: new Agent({ connect: { ca } }),
  });
  await expect.poll(() => site.mailbox.mails()[0]?.text).toContain(`${PUBLIC_URL}/reset?code=`);
  const requests = server.logs.map((line) => JSON.parse(line).req);
  expect(requests).toContainEqual({
    method: 'POST',
    url: '/auth/reset',
    remoteAddress: '203.0.113.7',
  });
});

test('metrics are for the operator only', async () => {
  const user = await signUpAt(server.url);
  expect([
    (await fetch(`${server.url}/metrics`)).status,
    (await user.get('/metrics')).status,
  ]).toEqual([403, 403]);
  const reply = await fetch(`${server.url}/metrics`, {
    headers: { authorization: `Bearer ${METRICS_TOKEN}` },
  });
  expect(await reply.text()).toMatch(
    /^http_request_duration_seconds_count\{.*route="\/auth\/sign-up"/m,
  );
});

test('the OpenAPI document comes from the schemas', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const { schema } = paths['/auth/sign-up'].post.requestBody.content['application/json'];
  expect(schema.properties.password.minLength).toBe(8);
});

test('on SIGTERM it finishes the request in hand, closes its sockets and exits cleanly', async () => {
  const user = await signUpAt(server.url);
  const { socket } = await user.listen();
  const { readable, writable } = new TransformStream();
  const sender = writable.getWriter();
  void sender.write(Buffer.from('{'));
  const seen = server.logs.length;
  const headers = { ...user.headers, 'content-type': 'application/json' };
  const reply = fetch(`${server.url}/sync`, {
    method: 'POST',
    headers,
    body: readable,
    duplex: 'half',
  });
  await expect.poll(() => server.logs.slice(seen).join()).toContain('/sync');

  const stopping = server.stop();
  await once(socket, 'close');
  await sender.write(Buffer.from('}'));
  await sender.close();
  expect((await reply).status).toBe(200);
  expect(await stopping).toBe(0);
});
