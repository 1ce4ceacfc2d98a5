import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiClient } from '../services/api/client';
import { usePagedQuery } from '../services/usePagedQuery';
import { createErrorResponse, createNetworkFailure, renderScreen } from '../test';
import QueryList from './QueryList';
import Text from './Text';

const FIRST_PAGE = { items: [{ id: '1', name: 'Antibes' }], nextCursor: 'cursor-1' };
const LAST_PAGE = { items: [{ id: '2', name: 'Palma' }], nextCursor: null };
const SERVER_ERROR = createErrorResponse('internal_error', { status: 500 });

function PortList() {
  const query = usePagedQuery({
    queryKey: ['ports'],
    fetchPage: async (cursor) => (await apiClient.get('/ports', { params: { cursor } })).data,
  });
  return (
    <QueryList
      query={query}
      empty={{ title: 'No ports' }}
      renderItem={({ item }) => <Text>{item.name}</Text>}
    />
  );
}

function renderList(response) {
  return renderScreen(PortList, { routes: { 'GET /ports': response } });
}

it('shows the empty state for an empty first page', async () => {
  await renderList({ items: [], nextCursor: null });

  expect(await screen.findByText('No ports')).toBeOnTheScreen();
});

it('offers a retry after a failed load', async () => {
  const { api } = await renderList(SERVER_ERROR);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  api.setRoutes({ 'GET /ports': LAST_PAGE });

  fireEvent.press(retryButton);

  expect(await screen.findByText('Palma')).toBeOnTheScreen();
});

it('explains that an uncached list needs a connection', async () => {
  await renderList(createNetworkFailure());

  expect(await screen.findByText('Not saved on this phone')).toBeOnTheScreen();
});

it('appends the next page at the end of the list', async () => {
  await renderList(({ params }) => (params.cursor ? LAST_PAGE : FIRST_PAGE));

  fireEvent(await screen.findByText('Antibes'), 'endReached');

  expect(await screen.findByText('Palma')).toBeOnTheScreen();
  expect(screen.getByText('Antibes')).toBeOnTheScreen();
});

it('keeps its rows and warns when a refresh fails', async () => {
  const { api, queryClient } = await renderList(LAST_PAGE);
  await screen.findByText('Palma');
  api.setRoutes({ 'GET /ports': SERVER_ERROR });

  await act(() => queryClient.invalidateQueries({ queryKey: ['ports'] }));

  expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen();
  expect(screen.getByText('Palma')).toBeOnTheScreen();
});

it('hides its cached rows once the server refuses access', async () => {
  const { api, queryClient } = await renderList(LAST_PAGE);
  await screen.findByText('Palma');
  api.setRoutes({ 'GET /ports': createErrorResponse('not_found', { status: 404 }) });

  await act(() => queryClient.invalidateQueries({ queryKey: ['ports'] }));

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
  expect(screen.queryByText('Palma')).toBeNull();
});
