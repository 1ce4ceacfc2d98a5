import { lazy } from 'react';

async function waitUntilOnline() {
  if (navigator.onLine) return;
  await new Promise((resolve) => window.addEventListener('online', resolve, { once: true }));
}

/** Like `lazy`, but waits for a connection first, because a failed import reloads the page. */
export function createLazyComponent(importModule) {
  return lazy(() => waitUntilOnline().then(importModule));
}
