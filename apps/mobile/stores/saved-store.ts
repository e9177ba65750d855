import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const ACCOUNT_PREFIX = 'breakfast.account.';
const DEVICE_PREFIX = 'breakfast.device.';

type Store<State> = UseBoundStore<StoreApi<State>>;

export type SavedStore<State> = Store<State> & {
  /** Settles once the saved state has been read. Write to the store only after that. */
  restored: Promise<void>;
  isRestored: () => boolean;
};

interface SavedStoreOptions<State> {
  name: string;
  /** Raise it, and add `migrate`, when the state changes shape. */
  version: number;
  initial: State;
  migrate?: (saved: unknown, version: number) => State;
  /** For settings of the phone, which outlast a sign-out. */
  perDevice?: boolean;
}

const resets = { inMemory: new Set<() => void>(), saved: new Set<() => void>() };

/** State in memory, which a sign-out resets. */
export function createAccountStore<State extends object>(initial: State): Store<State> {
  const store = create(() => initial);
  resets.inMemory.add(() => store.setState(initial, true));
  return store;
}

/** State that is kept on the phone, and that a sign-out resets. A sign-in that ends by itself does not. */
export function createSavedStore<State extends object>({
  name,
  version,
  initial,
  migrate,
  perDevice = false,
}: SavedStoreOptions<State>): SavedStore<State> {
  let isRestored = false;
  const store = create<State>()(
    persist(() => initial, {
      name: (perDevice ? DEVICE_PREFIX : ACCOUNT_PREFIX) + name,
      storage: createJSONStorage(() => AsyncStorage),
      version,
      migrate,
      skipHydration: true,
    }),
  );
  // This also settles when the saved state is unreadable, which leaves the initial one.
  const restored = Promise.resolve(store.persist.rehydrate()).then(() => {
    isRestored = true;
  });
  if (!perDevice) resets.saved.add(() => store.setState(initial, true));
  return Object.assign(store, { restored, isRestored: () => isRestored });
}

export function useIsRestored<State>(store: SavedStore<State>): boolean {
  return useSyncExternalStore((onChange) => {
    if (!store.isRestored()) void store.restored.then(onChange);
    return () => undefined;
  }, store.isRestored);
}

export function clearStoresInMemory(): void {
  resets.inMemory.forEach((reset) => reset());
}

/** Also covers the stores of screens that have not been loaded since the app started. */
export async function clearSavedStores(): Promise<void> {
  resets.saved.forEach((reset) => reset());
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(ACCOUNT_PREFIX)));
}
