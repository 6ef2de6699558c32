import { notAllowed } from '@sqo/domain/refusals';
import { roomEndpoints } from '@sqo/domain/rooms';
import type { Feature } from '../../feature';
import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { sweep } from '../uploads/sweep';
import { lockRoom, requireMember } from './access';
import { block, unblock } from './blocks';
import { catchUp, messagePage } from './catchUp';
import { deleteMessages } from './deleting';
import { deliverNews } from './delivery';
import { changeCode, createRoom, joinRoom } from './entering';
import { leaveRoom, removeMember } from './leaving';
import { MESSAGE_PHOTOS, readPhoto } from './photos';
import { reportMessage } from './reports';
import { sending } from './sending';
import { roomFeeds } from './tables';

function serveRooms(router: Router, services: Services): void {
  router.add(roomEndpoints.create, ({ userId, body }) => createRoom(services, userId, body));
  router.add(roomEndpoints.join, async ({ userId, body }) => ({
    id: await joinRoom(services, userId, body.code),
  }));
  router.add(roomEndpoints.changeCode, async ({ userId, params }) => ({
    code: await changeCode(services, userId, params.roomId),
  }));
  router.add(roomEndpoints.leave, async ({ userId, params }) => {
    await leaveRoom(services, userId, params.roomId);
    return {};
  });
  router.add(roomEndpoints.removeMember, async ({ userId, params }) => {
    await removeMember(services, userId, params);
    return {};
  });
  router.add(roomEndpoints.catchUp, async ({ userId, body }) => ({
    rooms: await catchUp(services, userId, body.rooms),
  }));
  router.add(roomEndpoints.history, async ({ userId, params, query }) => {
    await requireMember(services.db, params.roomId, userId);
    return messagePage(services.db, params.roomId, query);
  });
  router.add(roomEndpoints.photo, ({ userId, params, reply }) => {
    reply.type(params.file.endsWith('.png') ? 'image/png' : 'image/jpeg');
    return readPhoto(services, userId, params);
  });
}

export function rooms(services: Services): Feature {
  const stopDelivering = deliverNews(services);
  return {
    routes: (router) => serveRooms(router, services),
    writes: {
      'message.send': sending(services),
      'message.delete': {
        lock: ({ tx }, { roomId }) => lockRoom(tx, roomId),
        async run({ tx, userId: senderId }, message) {
          if (!(await deleteMessages(services, tx, { ...message, senderId }))) throw notAllowed();
        },
      },
      'message.report': { run: (writer, args) => reportMessage(services, writer, args) },
      'person.block': { run: (writer, { id }) => block(writer, id) },
      'person.unblock': { run: (writer, { id }) => unblock(writer, id) },
    },
    feeds: roomFeeds,
    start: () =>
      services.jobs.repeat('sweep-message-photos', '47 3 * * *', () =>
        sweep(services, MESSAGE_PHOTOS),
      ),
    stop: () => Promise.resolve(stopDelivering()),
  };
}
