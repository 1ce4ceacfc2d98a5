import { screen } from '@testing-library/react-native';

import { syncServerClock } from '../../services/serverClock';
import { renderScreen } from '../../test';
import { createContract } from '../../test/contractFactories';
import ContractsScreen from './ContractsScreen';

async function renderContracts(overrides) {
  const routes = { 'GET /contracts': { items: [createContract(overrides)], nextCursor: null } };
  await renderScreen(ContractsScreen, { routes });
  await screen.findByText('Charter deckhand');
}

it.each([
  ['crew', '€900'],
  ['employer', '€1,000'],
])('shows the %s the amount %s', async (viewerRole, expectedAmount) => {
  await renderContracts({ viewerRole });

  expect(screen.getByText(expectedAmount)).toBeOnTheScreen();
});

it('asks nothing of crew on the last day of the work', async () => {
  syncServerClock('2037-05-15T12:00:00Z');

  await renderContracts({ state: 'in_progress' });

  expect(screen.queryByText('Your turn')).toBeNull();
});

it('asks crew to act after the end date', async () => {
  syncServerClock('2037-05-16T12:00:00Z');

  await renderContracts({ state: 'in_progress' });

  expect(screen.getByText('Your turn')).toBeOnTheScreen();
});
