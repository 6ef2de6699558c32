import { setTimeout as sleep } from 'node:timers/promises';

/** A network that loses, repeats and delays requests. `strays` collects those still under way. */
export function badWire(dice, strays) {
  const lost = () => Promise.reject(new TypeError('Network request failed'));
  const arrive = (request) => fetch(request).then((response) => response.arrayBuffer());
  const stray = (request) =>
    void strays.push(
      sleep(dice.below(60))
        .then(() => arrive(request))
        .catch(() => {}),
    );

  const faults = {
    requestLost: lost,
    replyLost: (copy) => arrive(copy()).then(lost),
    arrivesAfterGivingUp: (copy) => (stray(copy()), lost()),
    arrivesTwice: (copy) => (stray(copy()), fetch(copy())),
    slowRequest: (copy) => sleep(dice.below(30)).then(() => fetch(copy())),
    slowReply: (copy) => fetch(copy()).then((response) => sleep(dice.below(30), response)),
    loginPage: async () => new Response('<h1>Log in to the Wi-Fi</h1>'),
  };

  return async (request) => {
    if (dice.below(100) >= 35) return fetch(request);
    const { url, method, headers } = request;
    const body = request.body && (await request.arrayBuffer());
    return dice.pick(Object.values(faults))(() => new Request(url, { method, headers, body }));
  };
}

/** The same for what a phone sends over its socket. */
export function badSocketWire(dice, strays) {
  const late = (pass) => strays.push(sleep(dice.below(60)).then(pass));
  const faults = [() => {}, late, (pass) => (pass(), late(pass))];
  return (pass) => (dice.below(100) >= 35 ? pass() : dice.pick(faults)(pass));
}
