import { AxiosError, AxiosHeaders } from 'axios';

import { apiClient, setServerUrl } from '../../services/api/client';

/** The route key that answers every request without a route of its own. */
export const ANY_ROUTE = '*';

const SERVER_URL = 'https://fairlead.example.com';

class FakeResponse {
  constructor(response) {
    Object.assign(this, response);
  }
}

/** A route result with any status, headers or body. */
export function createResponse({ status = 200, data, headers = { 'content-type': 'application/json' } }) {
  return new FakeResponse({ status, data, headers });
}

/** A route result that is a refusal by the server. */
export function createErrorResponse(code, { status = 409, fields = {} } = {}) {
  return createResponse({ status, data: { code, message: code, fields } });
}

/** A route result for a request that gets no response. */
export function createNetworkFailure(errorCode = AxiosError.ERR_NETWORK) {
  return new FakeResponse({ errorCode });
}

/**
 * Answers `apiClient` in process. A request that matches no route fails the test.
 *
 * @param {Record<string, unknown>} initialRoutes Maps a key such as `'GET /jobs/1'` to a response body, to the
 *   result of a function above, or to a function of `{params, body, headers, onUploadProgress}` that
 *   returns either.
 */
export function installFakeApi(initialRoutes = {}) {
  const routes = { ...initialRoutes };
  const requests = [];

  async function handleRequest(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      route,
      params: config.params,
      body,
      headers: config.headers,
      onUploadProgress: config.onUploadProgress,
    };
    requests.push(request);
    const routeKey = route in routes ? route : ANY_ROUTE;
    if (!(routeKey in routes)) {
      console.error(`the fake API has no route '${route}'`);
      return createErrorResponse('not_found', { status: 404 });
    }
    const result =
      typeof routes[routeKey] === 'function' ? await routes[routeKey](request) : routes[routeKey];
    return result instanceof FakeResponse ? result : createResponse({ data: result });
  }

  setServerUrl(SERVER_URL);
  apiClient.defaults.adapter = async (config) => {
    const { errorCode, status, data, headers } = await handleRequest(config);
    if (errorCode) throw new AxiosError('no response', errorCode, config);
    const response = { status, data, headers: new AxiosHeaders(headers), config };
    if (status >= 400)
      throw new AxiosError(`status=${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    return response;
  };

  return {
    setRoutes: (newRoutes) => Object.assign(routes, newRoutes),
    getRequests: (route) => requests.filter((request) => request.route === route),
  };
}
