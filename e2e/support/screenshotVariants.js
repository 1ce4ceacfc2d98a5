import { emulateFontScale, emulatePhone, REGULAR_PHONE, SMALL_PHONE } from './emulatePhone';

// The app cannot show any screen without these responses, so no variant withholds them.
const SESSION_PATHS = ['/api/me', '/api/config', '/api/catalog', '/api/health'];
const LONG_TEXT_KEYS = [
  'name',
  'title',
  'headline',
  'organizationName',
  'visitorName',
  'holderName',
  'staffName',
  'failureNote',
];
const LONG_TEXT_SUFFIX = ' Wolfeschlegelsteinhausen-Bergerdorff de la Santísima Trinidad';
const EMPTY_LIST_KEYS = ['items', 'ledgers', 'credentials'];
const NULL_KEYS = ['nextCursor', 'oldestCredentialAt', 'invariantCheck'];

function interceptReads(page, isIntercepted, handleRoute) {
  return page.route(
    ({ pathname }) => pathname.startsWith('/api/') && isIntercepted(pathname),
    (route) => (route.request().method() === 'GET' ? handleRoute(route) : route.continue()),
  );
}

function isScreenPath(pathname) {
  return !SESSION_PATHS.includes(pathname);
}

export function failRequest(route) {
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

// Staff see the whole platform, so a new account does not empty the admin app as it does the phone app.
async function removeRecords(route) {
  const response = await route.fetch();
  const json = JSON.parse(await response.text(), (key, value) => {
    if (EMPTY_LIST_KEYS.includes(key) && Array.isArray(value)) return [];
    if (NULL_KEYS.includes(key)) return null;
    return typeof value === 'number' ? 0 : value;
  });
  return route.fulfill({ response, json });
}

/** A screen's steps look for seeded content, which the data states replace. */
function hasDataStates(screen) {
  return screen.user !== null && !screen.steps && screen.states !== false;
}

function isPhoneScreen(screen) {
  return !screen.admin;
}

/** These variants share one loaded page, in this order. */
export const DISPLAY_VARIANTS = [
  { name: 'light' },
  {
    name: 'dark',
    apply: (page) => page.emulateMedia({ colorScheme: 'dark' }),
    revert: (page) => page.emulateMedia({ colorScheme: 'light' }),
  },
  {
    name: 'small',
    appliesTo: isPhoneScreen,
    phone: SMALL_PHONE,
    apply: (page) => emulatePhone(page, SMALL_PHONE),
    revert: (page) => emulatePhone(page, REGULAR_PHONE),
  },
  {
    name: 'large-text',
    appliesTo: isPhoneScreen,
    apply: (page) => emulateFontScale(page, 2),
    revert: (page) => emulateFontScale(page, 1),
  },
  {
    name: 'offline',
    appliesTo: hasDataStates,
    apply: (page) => page.context().setOffline(true),
  },
];

/** Each of these variants loads its own page. */
export const DATA_VARIANTS = [
  {
    name: 'loading',
    appliesTo: hasDataStates,
    // A route that is neither fulfilled nor continued stays pending.
    beforeLoad: (page) => interceptReads(page, isScreenPath, () => {}),
    hasPendingRequests: true,
  },
  {
    name: 'failed',
    appliesTo: hasDataStates,
    beforeLoad: (page) => interceptReads(page, isScreenPath, failRequest),
  },
  {
    name: 'empty',
    appliesTo: (screen) => isPhoneScreen(screen) && hasDataStates(screen) && typeof screen.path === 'string',
    usesNewAccount: true,
  },
  {
    name: 'empty',
    appliesTo: (screen) => !isPhoneScreen(screen) && hasDataStates(screen),
    beforeLoad: (page) =>
      interceptReads(page, (pathname) => pathname.startsWith('/api/admin/'), removeRecords),
  },
  {
    name: 'long',
    appliesTo: hasDataStates,
    beforeLoad: (page) => interceptReads(page, (pathname) => pathname !== '/api/catalog', lengthenNames),
  },
];

/** Returns the members of `variants` that `SCREENSHOT_VARIANTS` names and that apply to `screen`. */
export function selectVariants(variants, screen) {
  const names = (process.env.SCREENSHOT_VARIANTS ?? 'light').split(',');
  return variants
    .filter(({ name }) => names.includes('all') || names.includes(name))
    .filter(({ appliesTo }) => appliesTo?.(screen) ?? true);
}
