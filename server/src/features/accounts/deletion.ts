import type { Services } from '../../services';
import { withdrawFromRooms } from '../rooms/leaving';
import { stagingFolder } from '../uploads/staging';
import { removeLater } from '../uploads/removal';
import { endSessions } from './access';

/** One transaction removes every row and orders the files removed, so it cannot stop halfway. */
export function deleteAccount(services: Services, userId: string): Promise<void> {
  return services.db.transaction().execute(async (tx) => {
    await withdrawFromRooms(services, { tx, userId });
    await endSessions({ tx, userId });
    await tx.deleteFrom('users').where('id', '=', userId).execute();
    await removeLater(services, tx, [`/q/${userId}`, stagingFolder(userId)]);
  });
}
