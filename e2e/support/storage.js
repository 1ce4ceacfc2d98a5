/** Returns the localStorage entries with which the preview starts signed in as `user`. */
export function getAppStorage(user) {
  return {
    'device.installed': 'true',
    'fairlead.session': JSON.stringify({ token: user.token, userId: user.id }),
  };
}

/** Returns the localStorage entries with which the admin app starts signed in as `staff`. */
export function getAdminStorage(staff) {
  return { 'fairlead.admin.session': JSON.stringify({ state: { token: staff.token }, version: 0 }) };
}
