// The app cannot show any screen without these responses, so no variant withholds them.
const SESSION_PATHS = ['/api/me', '/api/config', '/api/catalog', '/api/health'];
const LONG_TEXT_KEYS = ['name', 'title', 'headline'];
const LONG_TEXT_SUFFIX = ' Wolfeschlegelsteinhausen-Bergerdorff de la Santísima Trinidad';

function interceptReads(page, isIntercepted, handleRoute) {
  return page.route(
    ({ pathname }) => pathname.startsWith('/api/') && isIntercepted(pathname),
    (route) => (route.request().method() === 'GET' ? handleRoute(route) : route.continue()),
  );
}

function isScreenPath(pathname) {
  return !SESSION_PATHS.includes(pathname);
}

function failRequest(route) {
  return route.fulfill({ status: 500, json: { code: 'internal_error', message: 'intercepted', fields: {} } });
}

async function lengthenNames(route) {
  const response = await route.fetch();
  if (!response.headers()['content-type']?.includes('json')) return route.fulfill({ response });
  const json = JSON.parse(await response.text(), (key, value) =>
    LONG_TEXT_KEYS.includes(key) && typeof value === 'string' ? value + LONG_TEXT_SUFFIX : value,
  );
  return route.fulfill({ response, json });
}

/** A screen's steps look for seeded content, which the data states replace. */
function hasDataStates(screen) {
  return screen.user !== null && !screen.steps && screen.states !== false;
}

export const SCREENSHOT_VARIANTS = {
  light: {},
  dark: { options: { colorScheme: 'dark' } },
  small: { appliesTo: (screen) => !screen.admin, options: { viewport: { width: 320, height: 568 } } },
  loading: {
    appliesTo: hasDataStates,
    // A route that is neither fulfilled nor continued stays pending.
    beforeLoad: (page) => interceptReads(page, isScreenPath, () => {}),
    hasPendingRequests: true,
  },
  failed: {
    appliesTo: hasDataStates,
    beforeLoad: (page) => interceptReads(page, isScreenPath, failRequest),
    // Longer than the delay between query retries.
    idleMs: 2500,
  },
  offline: {
    appliesTo: (screen) => hasDataStates(screen) && !screen.admin,
    afterLoad: (page) => page.context().setOffline(true),
  },
  empty: {
    appliesTo: (screen) => hasDataStates(screen) && !screen.admin && typeof screen.path === 'string',
    usesNewAccount: true,
  },
  long: {
    appliesTo: hasDataStates,
    beforeLoad: (page) => interceptReads(page, (pathname) => pathname !== '/api/catalog', lengthenNames),
  },
};
