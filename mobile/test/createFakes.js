import { CATALOG, createCurrentUser } from './factories';
import { createFakeAdapters } from './fakes/adapters';
import { installFakeApi } from './fakes/api';
import { createFakeSocketServer } from './fakes/socket';

/**
 * @typedef {object} FakeOptions
 * @property {Record<string, unknown>} [routes] See `installFakeApi`.
 * @property {object | null} [currentUser] The response of `GET /me`; null starts signed out.
 * @property {Record<string, string>} [permissions] See `createFakeAdapters`.
 * @property {Record<string, Function>} [acknowledgements] See `createFakeSocketServer`.
 */

/** @param {FakeOptions} [options] */
export function createFakes({
  routes,
  currentUser = createCurrentUser(),
  permissions,
  acknowledgements,
} = {}) {
  const api = installFakeApi({
    'GET /me': currentUser,
    'GET /catalog': CATALOG,
    'GET /health': {},
    'GET /me/bookmarks': { jobIds: [], crewIds: [] },
    'GET /me/job-alerts': { items: [], nextCursor: null },
    ...routes,
  });
  const socketServer = createFakeSocketServer(acknowledgements);
  const adapters = createFakeAdapters({ permissions, createSocket: socketServer.createSocket });
  const session = currentUser && { token: `token-${currentUser.id}`, userId: currentUser.id };
  return { api, socketServer, adapters, currentUser, session };
}
