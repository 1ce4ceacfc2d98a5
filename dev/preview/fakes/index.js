import { io } from 'socket.io-client';

import CameraView from './CameraView';
import { documentPicker, photoPicker, sharing } from './files';
import { notifications } from './notifications';
import { createPermission } from './permissions';

const LOCATION_TIMEOUT_MS = 10_000;

const secureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

const location = {
  ...createPermission('location'),
  async getCoordinates() {
    const { coords } = await new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(resolve, reject, { timeout: LOCATION_TIMEOUT_MS });
    });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};

async function openUrl(url) {
  return window.open(url) !== null;
}

const links = {
  openUrl,
  openDialer: (phone) => openUrl(`tel:${phone}`),
  openSmsComposer: (phone) => openUrl(`sms:${phone}`),
  openSettings: async () => console.info('openSettings: edit preview.permission.* in localStorage'),
};

const network = {
  addChangeListener(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

export default {
  camera: { ...createPermission('camera'), CameraView },
  clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
  crashReporter: { captureError: (error) => console.error(error) },
  createSocket: io,
  documentPicker,
  fileCache: { clearFiles: async () => {} },
  haptics: { playSelection: async () => {}, playSuccess: async () => {} },
  links,
  location,
  network,
  notifications,
  photoPicker,
  secureStorage,
  sharing,
};
