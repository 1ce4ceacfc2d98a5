import { test as baseTest, expect } from '@playwright/test';
import { resetServer } from './api';
import { APP_URL, SERVER_URL, TIME_ZONE } from './environment';
import { createSharedPageOpener } from './sharedPage';
import { getAdminStorage, getAppStorage } from './storage';

const COMMON_OPTIONS = { locale: 'en-GB', timezoneId: TIME_ZONE, reducedMotion: 'reduce' };
const PHONE_OPTIONS = { baseURL: APP_URL, viewport: { width: 390, height: 844 }, hasTouch: true };
const DESKTOP_OPTIONS = { baseURL: SERVER_URL, viewport: { width: 1440, height: 900 } };

let lastResetKey = null;

function createStorageState(origin, entries) {
  const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}

function getAppOptions(user) {
  return { ...COMMON_OPTIONS, ...PHONE_OPTIONS, storage: user ? getAppStorage(user) : {} };
}

function getAdminOptions(staff) {
  return { ...COMMON_OPTIONS, ...DESKTOP_OPTIONS, storage: staff ? getAdminStorage(staff) : {} };
}

export const test = baseTest.extend({
  isSeeded: [false, { option: true }],
  resetsServer: [true, { option: true }],

  // Runs after `beforeAll` hooks, so create data in the test or in `beforeEach`.
  serverReset: [
    async ({ isSeeded, resetsServer }, provide, testInfo) => {
      // Seeding is slow, so all seeded files share one data set.
      const resetKey = isSeeded ? 'seeded' : testInfo.file;
      if (resetsServer && resetKey !== lastResetKey) await resetServer({ seed: isSeeded });
      lastResetKey = resetKey;
      await provide();
    },
    { auto: true, timeout: 180_000 },
  ],

  // Opens each page in its own browser context, and fails the test on an uncaught exception in any of them.
  openPage: async ({ browser }, provide) => {
    const contexts = [];
    const pageErrors = [];

    await provide(async (path, { storage, beforeLoad, ...contextOptions }) => {
      const storageState = createStorageState(contextOptions.baseURL, storage);
      const context = await browser.newContext({ ...contextOptions, storageState });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught exceptions in the page').toEqual([]);
  },

  // `openApp(user, path, options)` opens the phone app at a deep link. A null `user` is signed out.
  openApp: ({ openPage }, provide) =>
    provide((user, path = '/', options = {}) => openPage(path, { ...getAppOptions(user), ...options })),

  // `openAdmin(staff, path, options)` does the same for the admin app; `path` is relative to /admin.
  openAdmin: ({ openPage }, provide) =>
    provide((staff, path = '/', options = {}) =>
      openPage(`/admin${path}`, { ...getAdminOptions(staff), ...options }),
    ),

  // Like `openApp`, or `openAdmin` with `options.admin`, but each call replaces the previous call's page.
  openScreen: [
    ({ browser }, provide) => {
      const openSharedPage = createSharedPageOpener(browser);
      return provide((user, path, { admin, ...options }) =>
        admin
          ? openSharedPage(`/admin${path}`, { ...getAdminOptions(user), ...options })
          : openSharedPage(path, { ...getAppOptions(user), ...options }),
      );
    },
    { scope: 'worker' },
  ],
});
