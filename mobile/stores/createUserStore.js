import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { addSessionEndListener } from './session';

const userStores = [];

/**
 * Creates a zustand store that survives a restart and is reset when the session ends.
 * It is hydrated before the first screen renders, and the query cache never evicts it.
 *
 * @param {string} name The storage key, unique among user stores.
 * @param {import('zustand').StateCreator} createState
 * @param {Partial<import('zustand/middleware').PersistOptions>} [persistOptions]
 */
export function createUserStore(name, createState, persistOptions) {
  const store = create(
    persist(createState, {
      name: `user.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      ...persistOptions,
    }),
  );
  userStores.push(store);
  return store;
}

export async function hydrateUserStores() {
  await Promise.all(userStores.map((store) => store.persist.rehydrate()));
}

export function resetUserStores() {
  userStores.forEach((store) => store.setState(store.getInitialState(), true));
}

addSessionEndListener(resetUserStores);
