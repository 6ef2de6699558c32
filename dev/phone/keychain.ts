import type { Keychain } from '@sqo/app/data/host';

export function keychainKey(phoneName: string): string {
  return `keychain:${phoneName}`;
}

export function browserKeychain(phoneName: string): Keychain {
  const key = keychainKey(phoneName);
  return {
    read: () => Promise.resolve().then(() => localStorage.getItem(key)),
    write: (secret) => Promise.resolve().then(() => localStorage.setItem(key, secret)),
  };
}
