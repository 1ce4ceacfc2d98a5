import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';

import { STACK_ROUTE_NAMES, TAB_ROUTE_NAMES, TABS_ROUTE_NAME } from './routes';

const PARAMETER_PATTERN = /^[\w-]+$/;

function getRoutePath(routeName) {
  return routeName.replace(/([a-z])([A-Z])/g, '$1-$2').toLowerCase();
}

function getRoutePaths(routeNames) {
  return Object.fromEntries(routeNames.map((name) => [name, getRoutePath(name)]));
}

/** Ignores a link with a parameter such as `../account`, because screens put parameters into request paths. */
function parseLinkPath(path, config) {
  const state = getStateFromPath(path, config);
  const params = (state && findFocusedRoute(state).params) ?? {};
  return Object.values(params).every((value) => PARAMETER_PATTERN.test(value)) ? state : undefined;
}

/** `JobDetail {jobId}` is `fairlead://job-detail?jobId=…`. A link opens above the tabs, so Back works. */
export const linking = {
  prefixes: ['fairlead://'],
  getStateFromPath: parseLinkPath,
  config: {
    initialRouteName: TABS_ROUTE_NAME,
    screens: {
      [TABS_ROUTE_NAME]: { screens: getRoutePaths(TAB_ROUTE_NAMES) },
      ...getRoutePaths(STACK_ROUTE_NAMES),
    },
  },
};
