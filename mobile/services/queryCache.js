import AsyncStorage from '@react-native-async-storage/async-storage';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { hashKey } from '@tanstack/react-query';
import Constants from 'expo-constants';

import { isAccessError } from './api/ApiError';
import { createCappedStorage } from './cappedStorage';

const KEY_PREFIX = 'cache.';
// Android's AsyncStorage holds 6 MB, which the outbox and the drafts share.
const MAX_TOTAL_BYTES = 3_000_000;
const MAX_VALUE_BYTES = 600_000;
const MAX_STORED_PAGES = 5;
const PINNED_QUERY_KEYS = [['me'], ['catalog']];

function serializeQuery({ state, ...query }) {
  const { data, dataUpdatedAt } = state;
  const storedData = data?.pageParams
    ? { pages: data.pages.slice(0, MAX_STORED_PAGES), pageParams: data.pageParams.slice(0, MAX_STORED_PAGES) }
    : data;
  return JSON.stringify({ ...query, state: { data: storedData, dataUpdatedAt } });
}

/**
 * Restores the stored queries of `userId` into `queryClient`, and stores every later change.
 * A query opts out with `meta: {persist: false}`.
 *
 * @param {object} options
 * @param {import('@tanstack/react-query').QueryClient} options.queryClient
 * @param {string} options.userId
 * @param {(error: Error) => void} options.onStorageError The app continues from memory after such an error.
 * @returns {{restored: Promise<void>, stop: () => void}}
 */
export function persistQueries({ queryClient, userId, onStorageError }) {
  const prefix = `${KEY_PREFIX}${userId}`;
  const getStorageKey = (queryKey) => `${prefix}-${hashKey(queryKey)}`;
  const storage = createCappedStorage({
    prefix,
    maxTotalBytes: MAX_TOTAL_BYTES,
    maxValueBytes: MAX_VALUE_BYTES,
    pinnedKeys: PINNED_QUERY_KEYS.map(getStorageKey),
  });
  const persister = createQueryPersister({
    prefix,
    // A release may be unable to render the responses that an earlier one stored.
    buster: Constants.expoConfig?.version,
    maxAge: Infinity,
    serialize: serializeQuery,
    storage,
  });

  let isRestored = false;
  async function restoreQueries() {
    await persister.restoreQueries(queryClient).catch(onStorageError);
    await queryClient.invalidateQueries();
    isRestored = true;
  }

  const stop = queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    if (!isRestored || query.meta?.persist === false) return;
    if (action?.type === 'success') persister.persistQuery(query).catch(onStorageError);
    if (type === 'removed' || isAccessError(action?.error)) {
      storage.removeItem(getStorageKey(query.queryKey)).catch(onStorageError);
    }
  });

  return { restored: restoreQueries(), stop };
}

function isPinnedKey(storageKey) {
  return PINNED_QUERY_KEYS.some((queryKey) => storageKey.endsWith(hashKey(queryKey)));
}

/** Removes every stored query except the account and the catalog, which an offline start needs. */
export async function removeStoredQueries() {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX) && !isPinnedKey(key)));
}
