import { thumbnailPath } from '@sqo/domain/photos';
import {
  COLLECTION_NAMES,
  collectionNamed,
  type AnyRow,
  type CollectionName,
} from '@sqo/domain/sync';
import type { Contents, Edit } from './ledger';
import { photoOf } from './outbox';
import type { PhotoCache } from './photoCache';

/** Keeps a thumbnail for every row that has a photo, and no picture that nothing names. */
export interface PhotoUpkeep {
  follow(edits: Edit[], before: Contents): void;
  /** Fetches missing thumbnails, one at a time for as long as `canGoOn`. */
  fetchThumbnails(canGoOn: () => boolean): Promise<void>;
}

const PICTURED = COLLECTION_NAMES.filter((name) => 'imagePath' in collectionNamed(name));

function pathInRow(collection: CollectionName, row: AnyRow | undefined): string[] {
  const path = row && collectionNamed(collection).imagePath?.(row);
  return path ? [path] : [];
}

export function createPhotoUpkeep(
  photos: PhotoCache,
  current: () => Contents,
  userId: string,
): PhotoUpkeep {
  const wanted = new Set<string>();
  let surveyed = false;
  let fetching = false;

  /** The photo that one record names, if any. */
  function pathIn(contents: Contents, { collection, id }: Omit<Edit, 'row'>): string[] {
    const entry = collection === 'outbox' && contents.outbox.get(id);
    const photo = entry && photoOf(entry, userId);
    if (photo) return [photo.path];
    const former = collection === 'former' && contents.former.get(id);
    if (former) return pathInRow(former.collection, former.row);
    const name = PICTURED.find((pictured) => pictured === collection);
    return name ? pathInRow(name, contents[name].get(id)) : [];
  }

  function pathsIn(collections: (keyof Contents)[]): string[] {
    const contents = current();
    return collections.flatMap((collection) =>
      [...contents[collection].keys()].flatMap((id) => pathIn(contents, { collection, id })),
    );
  }

  return {
    follow(edits, before) {
      const confirmed = edits.filter(
        ({ collection }) => collection !== 'outbox' && collection !== 'former',
      );
      for (const path of confirmed.flatMap((edit) => pathIn(current(), edit))) wanted.add(path);

      const released = edits.flatMap((edit) =>
        pathIn(current(), edit).length ? [] : pathIn(before, edit),
      );
      if (!released.length) return;
      const named = new Set(pathsIn([...PICTURED, 'outbox', 'former']));
      for (const path of released.filter((path) => !named.has(path))) {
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
