import { deviceEndpoints } from '@sqo/domain/devices';
import type { Feature } from '../../feature';
import type { Limit } from '../../http/limits';
import type { Services } from '../../services';
import { asUser } from '../../sync/ownership';
import { answerPage } from '../calculator/answerPages';
import { link, ownDevice, unlink } from './linking';
import { changePin } from './pin';
import { deviceFeeds } from './tables';
import { chooseSize } from './textSizes';

const WRONG_CODES: Limit = { of: 'wrong claim codes', max: 10, minutes: 15 };

/** What the owner's phone does with calculators. What they do themselves is in `calculator`. */
export function devices(services: Services): Feature {
  const { db, clock, limits } = services;
  return {
    routes(router) {
      router.add(deviceEndpoints.link, ({ userId, body }) =>
        limits.guess(WRONG_CODES, userId, () =>
          asUser(db, userId, (tx) => link({ tx, userId }, clock, body.code)),
        ),
      );
      router.add(deviceEndpoints.rename, ({ userId, params: { id }, body }) =>
        asUser(db, userId, async (tx) => {
          await ownDevice(tx, userId, id);
          await tx.updateTable('devices').set(body).where('id', '=', id).execute();
          return {};
        }),
      );
      router.add(deviceEndpoints.unlink, async ({ userId, params }) => {
        await unlink(db, userId, params.id);
        return {};
      });
      router.add(deviceEndpoints.changePin, (call) => changePin(services, call.userId, call));
      router.add(deviceEndpoints.chooseSize, async ({ userId, params, body }) => {
        await asUser(db, userId, (tx) => chooseSize({ tx, userId }, clock, params.id, body.size));
        return {};
      });
      router.add(deviceEndpoints.preview, async ({ userId, params }) => {
        const { countPages, png } = await answerPage(services, userId, params);
        return { count: await countPages(), png: png.toString('base64') };
      });
    },
    feeds: deviceFeeds,
  };
}
