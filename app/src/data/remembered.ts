import type { Session } from '@sqo/domain/accounts';
import type { Keychain } from './host';

/** What the keychain holds. */
export interface Remembered {
  serverUrl: string;
  session?: Session;
  /** The account whose session ended by itself. Its records are still on the phone. */
  expiredEmail?: string;
}

export function keychainSecret(remembered: Remembered): string {
  return JSON.stringify(remembered);
}

export async function recall(keychain: Keychain): Promise<Remembered | null> {
  return JSON.parse((await keychain.read()) ?? 'null') as Remembered | null;
}
