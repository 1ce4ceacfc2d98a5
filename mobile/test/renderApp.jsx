import { renderAsync } from '@testing-library/react-native';

import App from '../app/App';
import { restoreSession, storeSession } from '../services/sessionStorage';
import { createFakes } from './createFakes';
import { createRewards } from './rewardsFactories';

// The requests that every signed-in session makes, whichever screen is open.
const SESSION_ROUTES = {
  'GET /conversations': { items: [], nextCursor: null },
  'GET /me/rewards': createRewards(),
  'GET /me/unread-counts': { messages: 0, notifications: 0 },
  'POST /me/streak-days': null,
};

/**
 * Cold-starts the whole app on a device where `currentUser` signed in earlier.
 *
 * @param {import('./createFakes').FakeOptions} [options]
 */
export async function renderApp(options) {
  const fakes = createFakes({ ...options, routes: { ...SESSION_ROUTES, ...options?.routes } });
  // The first launch writes the install marker, without which a stored session is discarded.
  await restoreSession(fakes.adapters.secureStorage);
  if (fakes.session) await storeSession(fakes.adapters.secureStorage, fakes.session);
  await renderAsync(<App adapters={fakes.adapters} />);
  return fakes;
}
