import { randomUUID } from 'node:crypto';
import { accountEndpoints } from '@sqo/domain/accounts';
import { pathOf } from '@sqo/domain/endpoints';
import { sync, WRITES } from '@sqo/domain/sync';
import { afterAll, describe, expect, test } from 'vitest';
import { plainJpeg } from '../support/pictures';
import { startTestServer } from '../support/server';
import { photoForm, userAt } from '../support/user';
import { newBelongings, watchRecords } from './access/belongings';
import { PASSING_OVER, PUBLIC_ROUTES, SAMPLES } from './access/samples';
import { filled, idFieldsOf, slotsOf } from './access/slots';

const METRICS_TOKEN = 'for-the-operator-only';
const server = await startTestServer({ env: { METRICS_TOKEN } });
afterAll(() => server.close());

const photo = await plainJpeg();
const owner = await newBelongings(server);
const ownersIds = {};
for (const [kind, make] of Object.entries(owner.ids)) ownersIds[kind] = await make();
const ownersAlone = slotsOf(SAMPLES).flatMap(({ rule, kind }) =>
  rule === 'any' ? [] : ownersIds[kind],
);
const ownersRecords = await watchRecords(server, [...new Set(ownersAlone)]);
const signedOut = await server.addAccount();
await signedOut.call(accountEndpoints.signOut, {});

async function send(endpoint, token, { params, body, withPhoto }) {
  const response = await fetch(server.url + pathOf(endpoint, params), {
    method: endpoint.method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: withPhoto ? photoForm(photo) : JSON.stringify(body),
  });
  const text = await response.text();
  return response.ok ? { text } : { status: response.status, refusal: JSON.parse(text) };
}

const routes = server.endpoints.map((endpoint) => ({
  name: `${endpoint.method} ${endpoint.path}`,
  access: endpoint.access,
  schemas: [endpoint.params, endpoint.query, endpoint.body].filter(Boolean),
  send: (token, input) => send(endpoint, token, input),
}));

const writes = Object.entries(WRITES).map(([type, rule]) => ({
  name: type,
  access: sync.access,
  schemas: [rule.args],
  async send(token, args) {
    const outcome = await send(sync, token, {
      body: { writes: [{ id: randomUUID(), type, args }] },
    });
    return outcome.refusal ? outcome : { refusal: JSON.parse(outcome.text).results[0].refusal };
  },
}));

const guarded = [...routes, ...writes].filter(({ access }) => access !== 'public');
const namesOf = (actions) => actions.map(({ name }) => name).sort();

async function tokenOf({ user, calculator }, access) {
  if (access === 'calculator') return (await calculator()).secret;
  return access === 'session' ? user.token : METRICS_TOKEN;
}

async function idsOf({ ids }, slots) {
  const idByMark = {};
  for (const { mark, rule, kind } of slots)
    idByMark[mark] = rule ? randomUUID() : await ids[kind]();
  return idByMark;
}

test('only the listed routes are public', () => {
  const open = routes.filter(({ access }) => access === 'public');
  expect(namesOf(open)).toEqual(PUBLIC_ROUTES.toSorted());
});

test('every other route and every write has a sample', () => {
  expect(Object.keys(SAMPLES).sort()).toEqual(namesOf(guarded));
});

test('the route table has every route that the server answers', () => {
  const served = server.app.printRoutes().match(/\b(GET|POST|PUT|PATCH|DELETE|OPTIONS)\b/g);
  expect(served.sort()).toEqual(server.endpoints.map(({ method }) => method).sort());
});

test("the socket opens neither for an ended session nor for a calculator's secret", async () => {
  for (const token of [signedOut.token, await tokenOf(owner, 'calculator')]) {
    await expect(userAt(server.url, { ...signedOut, token }).listen()).rejects.toThrow('401');
  }
});

describe.each(guarded.map((action) => [action.name, action]))('%s', (name, action) => {
  const { access, schemas, send } = action;
  const sample = SAMPLES[name] ?? {};
  const slots = slotsOf(sample);

  test('has a sample with every id that it takes', () => {
    expect(slots.map(({ field }) => field).sort()).toEqual(schemas.flatMap(idFieldsOf).sort());
  });

  test('refuses no session, an ended one, and every other kind of secret', async () => {
    const input = filled(sample, await idsOf(owner, slots));
    const otherKinds = ['session', 'calculator', 'operator'].filter((kind) => kind !== access);
    const otherSecrets = await Promise.all(otherKinds.map((kind) => tokenOf(owner, kind)));
    for (const token of [null, signedOut.token, ...otherSecrets]) {
      expect((await send(token, input)).status).toBe(access === 'operator' ? 403 : 401);
    }
  });

  if (!slots.length) return;
  test("gives nothing for another account's id, and leaves its records as they were", async () => {
    const caller = await newBelongings(server);
    const [token, own] = [await tokenOf(caller, access), await idsOf(caller, slots)];
    const sendWith = (ids) => send(token, filled(sample, { ...own, ...ids }));

    const untouched = await ownersRecords();
    const turnedAway = [];
    for (const { mark, rule, kind } of slots) {
      const foreign = await sendWith({ [mark]: ownersIds[kind] });
      const isRefused = rule !== 'any' && !PASSING_OVER.includes(name);
      expect(foreign.refusal?.error, mark).toBe(isRefused ? 'not_allowed' : undefined);
      if (!rule) expect(foreign, mark).toEqual(await sendWith({ [mark]: randomUUID() }));
      if (rule !== 'any') turnedAway.push(foreign);
    }
    expect(await ownersRecords()).toEqual(untouched);

    // Were the sample itself at fault, the caller's own ids would fare no better.
    const withOwnIds = await sendWith({});
    expect(withOwnIds.refusal?.error).toBeOneOf([undefined, 'conflict']);
    expect(turnedAway).not.toContainEqual(withOwnIds);
  });
});
