import { renderAsync } from '@testing-library/react-native';

import App from '../app/App';
import { restoreSession, storeSession } from '../services/sessionStorage';
import { createFakes } from './createFakes';
import { ANY_ROUTE } from './fakes/api';

const PENDING_ROUTES = { [ANY_ROUTE]: () => new Promise(() => {}) };

/**
 * Cold-starts the whole app on a device where `currentUser` signed in earlier.
 * A request without a route stays pending, so unrelated screens show their loading state.
 *
 * @param {import('./createFakes').FakeOptions} [options]
 */
export async function renderApp(options) {
  const fakes = createFakes({ ...options, routes: { ...PENDING_ROUTES, ...options?.routes } });
  // The first launch writes the install marker, without which a stored session is discarded.
  await restoreSession(fakes.adapters.secureStorage);
  if (fakes.session) await storeSession(fakes.adapters.secureStorage, fakes.session);
  await renderAsync(<App adapters={fakes.adapters} />);
  return fakes;
}
