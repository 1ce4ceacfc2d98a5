import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { ApiError } from './api/ApiError';
import { persistQueries, removeStoredQueries } from './queryCache';
import { createQueryClient } from './queryClient';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));

async function startClient(userId = 'user-a') {
  await flushPromises();
  const queryClient = createQueryClient();
  await persistQueries({ queryClient, userId, onStorageError: console.error }).restored;
  return queryClient;
}

function fillCache(queryClient) {
  for (let index = 0; index < 7; index += 1) queryClient.setQueryData(['feed', index], 'x'.repeat(490_000));
}

it('restores the latest data of a query after a restart', async () => {
  const queryClient = await startClient();
  await queryClient.fetchQuery({ queryKey: ['jobs'], queryFn: () => ['Deckhand'] });
  queryClient.setQueryData(['jobs'], ['Deckhand', 'Bosun']);

  const restartedClient = await startClient();

  expect(restartedClient.getQueryData(['jobs'])).toEqual(['Deckhand', 'Bosun']);
});

it("does not restore another user's queries", async () => {
  (await startClient('user-a')).setQueryData(['jobs'], ['Deckhand']);

  const otherClient = await startClient('user-b');

  expect(otherClient.getQueryData(['jobs'])).toBeUndefined();
});

it('does not store a query that opts out', async () => {
  const queryClient = await startClient();
  await queryClient.fetchQuery({ queryKey: ['quote'], queryFn: () => 900, meta: { persist: false } });

  expect((await startClient()).getQueryData(['quote'])).toBeUndefined();
});

it('stores the first 5 pages of a longer list', async () => {
  const pages = [1, 2, 3, 4, 5, 6, 7];
  (await startClient()).setQueryData(['feed'], { pages, pageParams: pages });

  expect((await startClient()).getQueryData(['feed']).pages).toEqual([1, 2, 3, 4, 5]);
});

it('evicts the oldest query above the size cap', async () => {
  fillCache(await startClient());

  const restoredQueries = (await startClient()).getQueriesData({ queryKey: ['feed'] });

  expect(restoredQueries.map(([queryKey]) => queryKey[1])).toEqual([1, 2, 3, 4, 5, 6]);
});

it('evicts neither the current user nor the outbox', async () => {
  await AsyncStorage.setItem('user.outbox', 'queued');
  const queryClient = await startClient();
  queryClient.setQueryData(['me'], { id: 'user-a' });

  fillCache(queryClient);

  expect((await startClient()).getQueryData(['me'])).toEqual({ id: 'user-a' });
  expect(await AsyncStorage.getItem('user.outbox')).toBe('queued');
});

it('measures the size of a value in UTF-8 bytes', async () => {
  (await startClient()).setQueryData(['feed'], '船'.repeat(250_000));

  expect((await startClient()).getQueryData(['feed'])).toBeUndefined();
});

it.each([
  ['not_found', undefined],
  ['membership_required', undefined],
  ['internal_error', 'Deckhand'],
])('after a refetch that failed with %s, restores %s', async (code, expectedData) => {
  const queryClient = await startClient();
  queryClient.setQueryData(['job'], 'Deckhand');
  await flushPromises();

  await queryClient.prefetchQuery({
    queryKey: ['job'],
    queryFn: () => Promise.reject(new ApiError({ code })),
  });

  expect((await startClient()).getQueryData(['job'])).toBe(expectedData);
});

it('does not restore the queries of an earlier app version', async () => {
  (await startClient()).setQueryData(['jobs'], ['Deckhand']);
  Constants.expoConfig.version = '1.1.0';

  expect((await startClient()).getQueryData(['jobs'])).toBeUndefined();
});

it('keeps the current user when the stored queries are removed', async () => {
  (await startClient()).setQueryData(['me'], { id: 'user-a' });
  await flushPromises();

  await removeStoredQueries();

  expect((await startClient()).getQueryData(['me'])).toEqual({ id: 'user-a' });
});
