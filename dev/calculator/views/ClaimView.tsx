import { inFours } from '@sqo/domain/codes';
import type { ReactNode } from 'react';
import { Display } from '../Display';
import { useFlash } from '../memory';

export function ClaimView(): ReactNode {
  const { code, offline } = useFlash();
  return (
    <Display title="Not linked">
      <div className="middle">
        {code && !offline ? (
          <>
            Claim code
            <code>{inFours(code.code)}</code>
            <small>Enter it in the app, under Devices.</small>
          </>
        ) : (
          'Waiting for a connection…'
        )}
      </div>
    </Display>
  );
}
