import type { ReactElement } from 'react';
import type { Platform } from './platform';
import { PlatformContext } from './session/contexts';

export function App({ platform }: { platform: Platform }): ReactElement {
  return <PlatformContext value={platform} />;
}
