import path from 'node:path';
import { expect } from '@playwright/test';
import appText from '../../mobile/locales/en/app.json';
import { auditPage } from './auditPage';
import { emulatePhone, REGULAR_PHONE } from './emulatePhone';
import { DATA_VARIANTS, DISPLAY_VARIANTS, selectVariants } from './screenshotVariants';
import { getSeededUser } from './seededSessions';
import { createHiddenUser } from './users';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../screenshots/output');
const IDLE_MS = 400;
const IDLE_TIMEOUT_MS = 60_000;
const REQUEST_COUNT_CHANGES = { request: 1, requestfinished: -1, requestfailed: -1 };

/**
 * @typedef {import('./users').TestUser} TestUser
 * @typedef {object} Screen
 * @property {string | null | (() => Promise<TestUser>)} user A seeded user, such as `maya`; null is signed out.
 * @property {string | ((user: TestUser) => Promise<string>)} path
 * @property {(page: import('@playwright/test').Page, user: TestUser) => Promise<void>} [steps]
 * @property {(page: import('@playwright/test').Page) => Promise<void>} [beforeLoad]
 * @property {boolean} [admin] Opens the admin app.
 * @property {boolean} [crashes] Expects the crash screen.
 * @property {boolean} [states] False skips the data states, for a screen that loads nothing.
 */

async function getUser(screen, { usesNewAccount }) {
  if (screen.user === null) return null;
  const user = typeof screen.user === 'function' ? await screen.user() : getSeededUser(screen.user);
  if (!usesNewAccount) return user;

  const { mode } = await user.api.get('/me');
  return createHiddenUser({ name: 'Noa Keller', mode });
}

function waitForRendering(page) {
  return page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(resolve));
    const transitions = document.getAnimations().filter((animation) => animation instanceof CSSTransition);
    await Promise.allSettled(transitions.map((transition) => transition.finished));
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 }));
  });
}

/** Starts counting requests, and returns a function that waits until `page` stops sending them. */
function trackRequests(page, { hasPendingRequests = false }) {
  let pendingCount = 0;
  let lastActivityTime = 0;
  const recordActivity = (countChange) => {
    pendingCount += countChange;
    lastActivityTime = Date.now();
  };
  for (const [eventName, countChange] of Object.entries(REQUEST_COUNT_CHANGES)) {
    page.removeAllListeners(eventName);
    page.on(eventName, () => recordActivity(countChange));
  }

  async function isIdle() {
    await waitForRendering(page);
    const isLoading =
      pendingCount > 0 || (await page.getByRole('progressbar', { name: 'Loading' }).count()) > 0;
    return (hasPendingRequests || !isLoading) && Date.now() - lastActivityTime > IDLE_MS;
  }
  return () => {
    recordActivity(0);
    return expect
      .poll(isIdle, {
        message: 'the page stops sending requests',
        intervals: [100],
        timeout: IDLE_TIMEOUT_MS,
      })
      .toBe(true);
  };
}

/**
 * Opens `screen`, runs its steps and returns the idle page.
 *
 * @param {Function} openScreen The `openScreen` fixture.
 * @param {Screen} screen
 * @param {object} [variant] A member of `DATA_VARIANTS`.
 */
async function loadScreen(openScreen, screen, variant = {}) {
  const user = await getUser(screen, variant);
  const screenPath = typeof screen.path === 'function' ? await screen.path(user) : screen.path;
  let waitUntilIdle;
  const page = await openScreen(user, screenPath, {
    admin: screen.admin,
    async beforeLoad(newPage) {
      waitUntilIdle = trackRequests(newPage, variant);
      if (!screen.admin) await emulatePhone(newPage, REGULAR_PHONE);
      await screen.beforeLoad?.(newPage);
      await variant.beforeLoad?.(newPage);
    },
  });
  await page.locator('#root button').first().waitFor({ state: 'attached', timeout: IDLE_TIMEOUT_MS });
  await waitUntilIdle();
  if (screen.steps) {
    await screen.steps(page, user);
    await waitUntilIdle();
  }
  return page;
}

async function capturePage(page, { screen, title, variant }) {
  const fileName = variant.name === 'light' ? `${title}.png` : `${title}.${variant.name}.png`;
  await waitForRendering(page);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), animations: 'disabled' });
  const defects = await auditPage(page, screen.admin ? null : (variant.phone ?? REGULAR_PHONE));
  const pageErrors = (await page.pageErrors()).map((error) => `uncaught exception: ${error.message}`);
  const isCrashed = await page.getByText(appText.crash.message).isVisible();
  expect.soft(isCrashed, `${fileName} shows the crash screen`).toBe(screen.crashes ?? false);
  expect.soft([...defects, ...pageErrors], `defects in ${fileName}`).toEqual([]);
}

/**
 * Returns a test body that writes and audits `screenshots/output/<test title>[.<variant>].png` for each
 * selected variant.
 *
 * @param {Screen} screen
 */
export function captureScreen(screen) {
  return async ({ openScreen }, { title }) => {
    let page;
    for (const variant of selectVariants(DISPLAY_VARIANTS, screen)) {
      page ??= await loadScreen(openScreen, screen);
      await variant.apply?.(page);
      await capturePage(page, { screen, title, variant });
      await variant.revert?.(page);
    }
    for (const variant of selectVariants(DATA_VARIANTS, screen)) {
      page = await loadScreen(openScreen, screen, variant);
      await capturePage(page, { screen, title, variant });
    }
  };
}
