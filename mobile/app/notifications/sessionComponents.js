import DeviceNotifications from './DeviceNotifications';

export default [DeviceNotifications];
