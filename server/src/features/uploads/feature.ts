import { STAGED_UPLOADS, uploadPhoto } from '@sqo/domain/uploads';
import { dateOn, HOUR } from '../../clock';
import type { Feature } from '../../feature';
import type { Services } from '../../services';
import { REMOVE_MEDIA } from './removal';
import { receivePhoto, stagePhoto } from './staging';
import { sweep } from './sweep';

/** Forgets the uploads that no write claimed in time, and removes all spent staged files. */
export async function sweepUploads(services: Services): Promise<void> {
  const oldest = dateOn(services.clock, -STAGED_UPLOADS.hours * HOUR);
  await services.db.deleteFrom('uploads').where('createdAt', '<', oldest).execute();
  await sweep(services, {
    folder: 'u',
    owners: 'users',
    records: 'uploads',
    ownerColumn: 'userId',
    graceHours: 0,
  });
}

export function uploads(services: Services): Feature {
  const { jobs, media } = services;
  return {
    routes(router) {
      router.add(uploadPhoto, async ({ userId, params, request }) =>
        stagePhoto(services, userId, params.id, await receivePhoto(request)),
      );
    },
    async start() {
      await jobs.work(REMOVE_MEDIA, async ({ paths }) => {
        for (const path of paths) await media.remove(path);
      });
      await jobs.repeat('sweep-uploads', '7 * * * *', () => sweepUploads(services));
    },
  };
}
