/**
 * `denied` can still be requested. `blocked` can be changed only in the system settings.
 *
 * @typedef {'granted' | 'denied' | 'blocked'} PermissionState
 */

/**
 * @param {import('expo').PermissionResponse} response
 * @returns {PermissionState}
 */
export function getPermissionState({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}
