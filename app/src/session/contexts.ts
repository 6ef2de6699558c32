import { createContext, useContext, type Context } from 'react';
import { useStore } from 'zustand';
import type { Account } from '../data/account';
import type { Client } from '../data/client';
import type { AccountState } from '../data/state';
import type { Platform } from '../platform';

export const PlatformContext = createContext<Platform | null>(null);
export const ClientContext = createContext<Client | null>(null);
export const AccountContext = createContext<Account | null>(null);

function useProvided<T>(context: Context<T | null>): T {
  const value = useContext(context);
  if (!value) throw new Error('This screen is outside the provider that it needs');
  return value;
}

export function usePlatform(): Platform {
  return useProvided(PlatformContext);
}

export function useClient(): Client {
  return useProvided(ClientContext);
}

export function useAccount(): Account {
  return useProvided(AccountContext);
}

/** `select` has to return a part of the state, or a plain value: derive the rest with `useMemo`. */
export function useAccountState<T>(select: (state: AccountState) => T): T {
  return useStore(useAccount().store, select);
}
