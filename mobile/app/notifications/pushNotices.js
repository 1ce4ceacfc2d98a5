const listeners = new Set();

export function publishPushNotice(notice) {
  listeners.forEach((listener) => listener(notice));
}

/** Calls `listener({title, body, data})` for each notice from the server, and returns the unsubscriber. */
export function addPushNoticeListener(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
