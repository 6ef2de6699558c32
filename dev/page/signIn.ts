import { keychainSecret } from '@sqo/app/data/remembered';
import type { Session } from '@sqo/domain/accounts';
import { create } from 'zustand';
import { browserKeychain } from '../phone/keychain';
import type { SAMPLE_ACCOUNTS } from '../samples/accounts';
import { command } from './server';

/** How often each phone's app has been restarted. */
export const useRestarts = create<Record<string, number>>(() => ({}));

/** Puts a session in the phone's keychain, and restarts its app to find it there. */
export async function signInSample(
  phoneName: string,
  account: keyof typeof SAMPLE_ACCOUNTS,
): Promise<void> {
  const session = await command<Session>(`sign-in/${account}`);
  await browserKeychain(phoneName).write(keychainSecret({ serverUrl: location.origin, session }));
  useRestarts.setState((restarts) => ({ [phoneName]: (restarts[phoneName] ?? 0) + 1 }));
}
