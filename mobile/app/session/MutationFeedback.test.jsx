import { useMutation } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import Button from '../../components/Button';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { apiClient } from '../../services/api/client';
import { createErrorResponse, renderScreen } from '../../test';

function PublishScreen({ route }) {
  const publish = useMutation({ mutationFn: () => apiClient.post('/posts'), meta: route.params });
  return (
    <Screen header={<Header title="Post" />}>
      <Button label="Publish" onPress={() => publish.mutate()} />
      <Text>{publish.status}</Text>
    </Screen>
  );
}

const REFUSING_ROUTES = { 'POST /posts': createErrorResponse('forbidden', { status: 403 }) };

it("shows a failed mutation in the user's words", async () => {
  await renderScreen(PublishScreen, { routes: REFUSING_ROUTES });

  fireEvent.press(screen.getByText('Publish'));

  expect(await screen.findByText('You don’t have access to this.')).toBeOnTheScreen();
});

it('shows no toast for a mutation that opts out', async () => {
  await renderScreen(PublishScreen, { routes: REFUSING_ROUTES, params: { showErrorToast: false } });

  fireEvent.press(screen.getByText('Publish'));

  await screen.findByText('error');
  expect(screen.queryByText('You don’t have access to this.')).toBeNull();
});

it('does not send an offline mutation after reconnecting', async () => {
  const { api, adapters } = await renderScreen(PublishScreen, { routes: { 'POST /posts': {} } });
  act(() => adapters.network.emitChange(false));

  fireEvent.press(screen.getByText('Publish'));
  await screen.findByText('You’re offline. Try again when you have a connection.');
  await act(async () => adapters.network.emitChange(true));

  expect(api.getRequests('GET /health')).toHaveLength(1);
  expect(api.getRequests('POST /posts')).toEqual([]);
});

it('plays the success haptic for a mutation that opts in', async () => {
  const { adapters } = await renderScreen(PublishScreen, {
    routes: { 'POST /posts': {} },
    params: { playHaptic: true },
  });

  fireEvent.press(screen.getByText('Publish'));

  await screen.findByText('success');
  expect(adapters.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

it('plays no success haptic for a refused mutation', async () => {
  const { adapters } = await renderScreen(PublishScreen, {
    routes: REFUSING_ROUTES,
    params: { playHaptic: true },
  });

  fireEvent.press(screen.getByText('Publish'));

  await screen.findByText('error');
  expect(adapters.haptics.playSuccess).not.toHaveBeenCalled();
});
