import { messageImagePath } from '@sqo/domain/messages';
import { calculatorCopyPath } from '@sqo/domain/photos';
import { messageOf, Refusal } from '@sqo/domain/refusals';
import { useEffect, useState } from 'react';
import type { KeptPhoto } from '../../../data/chatActions';
import type { Photo } from '../../../platform';
import { useAccount, useAccountState, usePlatform } from '../../../session/contexts';

export interface Attachment {
  /** There once the photo can be sent. */
  kept?: KeptPhoto;
  /** The server's calculator copy: undefined while it is awaited, null if it could not be had. */
  preview?: string | null;
  /** Why the photo cannot be sent. */
  problem?: string;
}

function isAboutThePhoto(error: unknown): error is Refusal {
  return error instanceof Refusal && ['bad_photo', 'too_large'].includes(error.body.error);
}

/** Keeps a photo for a message and stages it privately. One that is never sent is forgotten. */
export function useAttachment(roomId: string, photo: Photo): Attachment {
  const { photos, newId, store } = useAccount();
  const tools = usePlatform().photos;
  const online = useAccountState((state) => state.online);
  const [state, setState] = useState<Attachment & { of: Photo }>();
  const current: Attachment = state?.of === photo ? state : {};
  const { kept, preview } = current;

  useEffect(() => {
    const id = newId();
    const path = messageImagePath(roomId, id);
    let wanted = true;
    const keeping = tools
      .shrink(photo)
      .then(({ uri }) => photos.keep(path, uri))
      .then(
        () => wanted && setState({ of: photo, kept: { id, aspect: photo.width / photo.height } }),
        (error: unknown) => wanted && setState({ of: photo, problem: messageOf(error) }),
      );
    return () => {
      wanted = false;
      if (!store.getState().tables.messages.has(id)) void keeping.then(() => photos.forget(path));
    };
  }, [photo, roomId, tools, photos, newId, store]);

  const needsPreview = online && !preview;
  useEffect(() => {
    if (!kept || !needsPreview) return;
    const path = messageImagePath(roomId, kept.id);
    let wanted = true;
    void photos
      .upload(kept.id, path)
      .then(async (): Promise<Attachment> => {
        return { kept, preview: wanted ? await photos.show(calculatorCopyPath(path)) : null };
      })
      .catch((error: unknown) =>
        isAboutThePhoto(error) ? { problem: error.message } : { kept, preview: null },
      )
      .then((outcome) => wanted && setState({ of: photo, ...outcome }));
    return () => {
      wanted = false;
    };
  }, [kept, needsPreview, photo, roomId, photos]);

  return current;
}
