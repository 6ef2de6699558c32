import { useEffect, useState } from 'react';
import { useAccount, useAccountState } from './contexts';

/**
 * An address for the picture at a path of the server: undefined while it loads, and null if there
 * is none or it cannot be had. It tries again when the phone comes online.
 */
export function usePicture(
  path: string | null,
  size: 'full' | 'thumbnail' = 'full',
): string | null | undefined {
  const { photos } = useAccount();
  const online = useAccountState((state) => state.online);
  const [found, setFound] = useState<{ path: string; uri: string | null }>();

  useEffect(() => {
    if (!path) return;
    let wanted = true;
    const showing = size === 'full' ? photos.show(path) : photos.showThumbnail(path);
    void showing.then((uri) => wanted && setFound({ path, uri }));
    return () => {
      wanted = false;
    };
  }, [photos, path, size, online]);

  if (!path) return null;
  return found?.path === path ? found.uri : undefined;
}
