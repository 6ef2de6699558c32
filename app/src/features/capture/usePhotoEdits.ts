import { useState } from 'react';
import type { Photo } from '../../platform';
import { usePlatform } from '../../session/contexts';
import { useAction, type Action } from '../../ui/useAction';

export interface PhotoEdits extends Action<[tool: 'crop' | 'rotate']> {
  photo: Photo;
  edited: boolean;
  undo: () => void;
}

export function usePhotoEdits(original: Photo): PhotoEdits {
  const { photos } = usePlatform();
  const [versions, setVersions] = useState<Photo[]>([]);
  const photo = versions.at(-1) ?? original;
  const edit = useAction(async (tool: 'crop' | 'rotate') => {
    const result = await photos[tool](photo);
    if (result !== 'cancelled') setVersions([...versions, result]);
  });
  return {
    ...edit,
    photo,
    edited: versions.length > 0,
    undo: () => setVersions(versions.slice(0, -1)),
  };
}
