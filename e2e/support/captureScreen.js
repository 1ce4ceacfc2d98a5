import path from 'node:path';
import { expect } from '@playwright/test';
import { SCREENSHOT_VARIANTS } from './screenshotVariants';
import { createUser, signInUser } from './users';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../screenshots/output');
const DEFAULT_IDLE_MS = 600;

const seededUsers = new Map();

/**
 * @typedef {object} Screen
 * @property {string | null} user The local part of a seeded address, such as `maya`; null is signed out.
 * @property {string | ((user: import('./users').TestUser) => Promise<string>)} path
 * @property {(page: import('@playwright/test').Page, user: import('./users').TestUser) => Promise<void>} [steps]
 * @property {boolean} [admin] Opens the admin app.
 * @property {boolean} [states] False skips the data states, for a screen that loads nothing.
 */

async function getUser(screen, variant) {
  if (screen.user === null) return null;
  if (!seededUsers.has(screen.user))
    seededUsers.set(screen.user, await signInUser(`${screen.user}@example.com`));
  const seededUser = seededUsers.get(screen.user);
  if (!variant.usesNewAccount) return seededUser;

  const { mode } = await seededUser.api.get('/me');
  return createUser({ name: 'Noa Keller', mode });
}

/** Starts counting requests, and returns a function that waits until `page` has sent none for `idleMs`. */
function trackRequests(page, { idleMs = DEFAULT_IDLE_MS, hasPendingRequests = false }) {
  let pendingCount = 0;
  let lastActivityTime = 0;
  const recordActivity = (countChange) => {
    pendingCount += countChange;
    lastActivityTime = Date.now();
  };
  page.on('request', () => recordActivity(1));
  page.on('requestfinished', () => recordActivity(-1));
  page.on('requestfailed', () => recordActivity(-1));

  const isIdle = () => (hasPendingRequests || pendingCount === 0) && Date.now() - lastActivityTime > idleMs;
  return () => {
    recordActivity(0);
    return expect.poll(isIdle, { message: 'the page stops sending requests', intervals: [100] }).toBe(true);
  };
}

async function captureVariant({ screen, variant, openScreen, fileName }) {
  const user = await getUser(screen, variant);
  const screenPath = typeof screen.path === 'function' ? await screen.path(user) : screen.path;
  let waitUntilIdle;
  const page = await openScreen(user, screenPath, {
    ...variant.options,
    beforeLoad: (newPage) => {
      waitUntilIdle = trackRequests(newPage, variant);
      return variant.beforeLoad?.(newPage);
    },
  });
  await page.locator('#root [role], #root button').first().waitFor({ state: 'attached' });
  await waitUntilIdle();

  const runSteps = screen.steps ?? variant.afterLoad;
  if (runSteps) {
    await runSteps(page, user);
    await waitUntilIdle();
  }
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`), animations: 'disabled' });
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.close();
}

function getVariantNames() {
  const selection = process.env.SCREENSHOT_VARIANTS ?? 'light';
  return selection === 'all' ? Object.keys(SCREENSHOT_VARIANTS) : selection.split(',');
}

/**
 * Returns a test body that writes `screenshots/output/<test title>[.<variant>].png` for each selected variant.
 *
 * @param {Screen} screen
 */
export function captureScreen(screen) {
  return async ({ openApp, openAdmin }, testInfo) => {
    for (const variantName of getVariantNames()) {
      const variant = SCREENSHOT_VARIANTS[variantName];
      if (variant.appliesTo && !variant.appliesTo(screen)) continue;
      const fileName = variantName === 'light' ? testInfo.title : `${testInfo.title}.${variantName}`;
      await captureVariant({ screen, variant, fileName, openScreen: screen.admin ? openAdmin : openApp });
    }
  };
}
