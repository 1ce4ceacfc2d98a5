/**
 * Returns a function like the `openPage` fixture that reloads one page per origin instead of opening a
 * browser context for each call. Chromium then keeps the compiled bundle, and a load takes a fifth of the CPU.
 *
 * @param {import('@playwright/test').Browser} browser
 */
export function createSharedPageOpener(browser) {
  const pagesByOrigin = new Map();

  return async (path, { storage, beforeLoad, ...contextOptions }) => {
    const origin = contextOptions.baseURL;
    if (!pagesByOrigin.has(origin)) {
      const context = await browser.newContext(contextOptions);
      pagesByOrigin.set(origin, await context.newPage());
    }
    const page = pagesByOrigin.get(origin);

    // The previous app is unloaded first, so that it cannot send its outbox or write to storage.
    await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await page.goto('/blank');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.context().setOffline(false);
    await page.clearPageErrors();
    await page.evaluate((entries) => {
      localStorage.clear();
      Object.assign(localStorage, entries);
    }, storage);

    await beforeLoad?.(page);
    await page.goto(path);
    return page;
  };
}
