import { deviceEndpoints, type PageAddress } from '@sqo/domain/devices';
import { messageOf } from '@sqo/domain/refusals';
import { useEffect, useState } from 'react';
import { useAccount, useAccountState } from '../../../session/contexts';

interface DrawnPage extends Pick<PageAddress, 'size' | 'page'> {
  uri: string;
  count: number;
}

interface PageState {
  /** The last page that came, which stays on screen until the next one does. */
  drawn: DrawnPage | undefined;
  error: string | undefined;
  retry: () => void;
}

export function usePage({ id, section, size, page }: PageAddress): PageState {
  const { api } = useAccount();
  const online = useAccountState((state) => state.online);
  const [drawn, setDrawn] = useState<DrawnPage>();
  const [error, setError] = useState<string>();
  const [tries, setTries] = useState(0);

  useEffect(() => {
    let wanted = true;
    api.call(deviceEndpoints.preview, { params: { id, section, size, page } }).then(
      ({ count, png }) => {
        if (!wanted) return;
        setDrawn({ size, page, count, uri: `data:image/png;base64,${png}` });
        setError(undefined);
      },
      (failure: unknown) => wanted && setError(messageOf(failure)),
    );
    return () => {
      wanted = false;
    };
  }, [api, id, section, size, page, online, tries]);

  return { drawn, error, retry: () => setTries(tries + 1) };
}
