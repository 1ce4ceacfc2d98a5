import { STACK_ROUTE_NAMES, TAB_ROUTE_NAMES, TABS_ROUTE_NAME } from './routes';

function getRoutePath(routeName) {
  return routeName.replace(/([a-z])([A-Z])/g, '$1-$2').toLowerCase();
}

function getRoutePaths(routeNames) {
  return Object.fromEntries(routeNames.map((name) => [name, getRoutePath(name)]));
}

/** `JobDetail {jobId}` is `fairlead://job-detail?jobId=…`. A link opens above the tabs, so Back works. */
export const linking = {
  prefixes: ['fairlead://'],
  config: {
    initialRouteName: TABS_ROUTE_NAME,
    screens: {
      [TABS_ROUTE_NAME]: { screens: getRoutePaths(TAB_ROUTE_NAMES) },
      ...getRoutePaths(STACK_ROUTE_NAMES),
    },
  },
};
