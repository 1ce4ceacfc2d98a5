/**
 * A permission that is `denied` until it is requested. A request is granted, unless the localStorage key
 * `preview.permission.<name>` holds `denied` or `blocked`.
 */
export function createPermission(name) {
  const storageKey = `preview.permission.${name}`;
  return {
    getPermission: async () => localStorage.getItem(storageKey) ?? 'denied',
    async requestPermission() {
      const permissionState = localStorage.getItem(storageKey) ?? 'granted';
      localStorage.setItem(storageKey, permissionState);
      return permissionState;
    },
  };
}
