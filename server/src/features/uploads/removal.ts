import type { Tx } from '../../db/connection';
import type { JobQueue } from '../../db/jobs';
import type { Services } from '../../services';

export const REMOVE_MEDIA: JobQueue<{ paths: string[] }> = { name: 'remove-media' };

/** Removes files or folders once `tx` has committed, however often that is interrupted. */
export function removeLater(
  { jobs }: Pick<Services, 'jobs'>,
  tx: Tx,
  paths: string[],
): Promise<void> {
  return jobs.enqueue(tx, REMOVE_MEDIA, { paths });
}
