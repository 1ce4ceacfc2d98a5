import { createPermission } from './permissions';

const tapListeners = new Set();
const shownNotifications = [];

export const notifications = {
  ...createPermission('notifications'),
  getPushToken: async () => null,
  async showNotification({ title, body, data }) {
    const notification = new Notification(title, { body });
    notification.addEventListener('click', () => tapListeners.forEach((listener) => listener(data)));
    shownNotifications.push(notification);
  },
  addTapListener(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
  setBadgeCount: async () => {},
  async clearNotifications() {
    shownNotifications.splice(0).forEach((notification) => notification.close());
  },
};
