import { thumbnailPath } from '@sqo/domain/photos';
import {
  COLLECTION_NAMES,
  collectionNamed,
  type AnyRow,
  type CollectionName,
} from '@sqo/domain/sync';
import type { FormerRow } from './formerRows';
import type { Contents, Edit } from './ledger';
import { photoOf, type OutboxEntry } from './outbox';
import type { PhotoCache } from './photoCache';

/** Keeps a thumbnail for every row that has a photo, and no picture that nothing names. */
export interface PhotoUpkeep {
  follow(edits: Edit[], before: Contents): void;
  /** Fetches missing thumbnails, one at a time for as long as `canGoOn`. */
  fetchThumbnails(canGoOn: () => boolean): Promise<void>;
}

const PICTURED = COLLECTION_NAMES.filter((name) => 'imagePath' in collectionNamed(name));
const NAMING: (keyof Contents)[] = [...PICTURED, 'outbox', 'former'];

export function createPhotoUpkeep(
  photos: PhotoCache,
  current: () => Contents,
  userId: string,
): PhotoUpkeep {
  const wanted = new Set<string>();
  let surveyed = false;
  let fetching = false;

  /** The photo that one record names, if any. */
  function pathOf(collection: keyof Contents, record: AnyRow): string | null | undefined {
    if (collection === 'outbox') return photoOf(record as OutboxEntry, userId)?.path;
    if (collection !== 'former')
      return collectionNamed(collection as CollectionName).imagePath?.(record);
    const former = record as FormerRow;
    return pathOf(former.collection, former.row);
  }

  function pathsEdited(contents: Contents, edits: Edit[], collections = NAMING): string[] {
    return edits.flatMap(({ collection, id }) => {
      const name = collections.find((naming) => naming === collection);
      const record = name && contents[name].get(id);
      return (record && pathOf(name, record)) ?? [];
    });
  }

  function pathsIn(collections: (keyof Contents)[]): string[] {
    const paths: string[] = [];
    for (const name of collections) {
      for (const record of current()[name].values()) {
        const path = pathOf(name, record);
        if (path) paths.push(path);
      }
    }
    return paths;
  }

  return {
    follow(edits, before) {
      for (const path of pathsEdited(current(), edits, PICTURED)) wanted.add(path);

      const released = new Set(pathsEdited(before, edits));
      // Most often a photo only passes from the outbox to its row, which needs no look at the rest.
      for (const path of pathsEdited(current(), edits)) released.delete(path);
      if (released.size) for (const path of pathsIn(NAMING)) released.delete(path);
      for (const path of released) {
        wanted.delete(path);
        void photos.forget(path);
      }
    },

    async fetchThumbnails(canGoOn) {
      if (fetching) return;
      fetching = true;
      if (!surveyed) {
        const missing = await photos.withoutThumbnail(pathsIn(PICTURED)).catch(() => []);
        for (const path of missing) wanted.add(path);
        surveyed = true;
      }
      for (const path of wanted) {
        if (!canGoOn()) break;
        if (await photos.show(thumbnailPath(path))) wanted.delete(path);
      }
      fetching = false;
    },
  };
}
