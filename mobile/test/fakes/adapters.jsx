import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createPickedFile } from '../factories';

const SECURE_STORE_KEY_PATTERN = /^[\w.-]+$/;

function createSecureStorage() {
  const values = new Map();
  function checkKey(key) {
    if (!SECURE_STORE_KEY_PATTERN.test(key)) throw new Error(`key=${key} is not a valid SecureStore key`);
    return key;
  }
  return {
    getItem: async (key) => values.get(checkKey(key)) ?? null,
    setItem: async (key, value) => values.set(checkKey(key), value),
    removeItem: async (key) => values.delete(checkKey(key)),
  };
}

/** A permission that the user answers with `answer`. Unless it is blocked, it is `denied` until requested. */
function createPermission(name, answer = 'granted') {
  let permissionState = answer === 'blocked' ? 'blocked' : 'denied';
  return {
    getPermission: jest.fn(async () => permissionState),
    requestPermission: jest.fn(async () => {
      permissionState = answer;
      return permissionState;
    }),
    assertGranted() {
      if (permissionState !== 'granted') throw new Error(`the ${name} permission is ${permissionState}`);
    },
  };
}

function createListenerSet() {
  const listeners = new Set();
  return {
    add(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
  };
}

function createCamera(answer) {
  const permission = createPermission('camera', answer);

  function CameraView({ ref, onReady, style }) {
    permission.assertGranted();
    const notifyReady = useEffectEvent(() => onReady?.());
    useImperativeHandle(ref, () => ({ takePhoto: async () => createPickedFile() }));
    useEffect(() => {
      notifyReady();
    }, []);
    return <View testID="camera-view" style={style} />;
  }

  return { ...permission, CameraView };
}

function createLocation(answer) {
  const permission = createPermission('location', answer);
  const getCoordinates = jest.fn(async () => {
    permission.assertGranted();
    return { lat: 43.587, lng: 7.128 };
  });
  return { ...permission, getCoordinates };
}

function createAsyncMock(result) {
  return jest.fn(async () => result);
}

function createNotifications(answer) {
  const permission = createPermission('notifications', answer);
  const tapListeners = createListenerSet();
  return {
    ...permission,
    getPushToken: createAsyncMock(null),
    showNotification: jest.fn(async () => permission.assertGranted()),
    addTapListener: tapListeners.add,
    setBadgeCount: createAsyncMock(),
    clearNotifications: createAsyncMock(),
    emitTap: tapListeners.emit,
  };
}

/**
 * @param {object} [options]
 * @param {{camera?: string, location?: string, notifications?: string}} [options.permissions] The user's answers.
 * @param {Function} [options.createSocket]
 */
export function createFakeAdapters({ permissions = {}, createSocket } = {}) {
  const networkListeners = createListenerSet();
  const pdfFile = createPickedFile({ name: 'document.pdf', mimeType: 'application/pdf' });
  return {
    camera: createCamera(permissions.camera),
    clipboard: { copyText: createAsyncMock() },
    crashReporter: { captureError: jest.fn() },
    createSocket,
    documentPicker: { pickDocument: createAsyncMock(pdfFile) },
    fileCache: { clearFiles: createAsyncMock() },
    haptics: { playSelection: createAsyncMock(), playSuccess: createAsyncMock() },
    links: {
      openUrl: createAsyncMock(true),
      openDialer: createAsyncMock(true),
      openSmsComposer: createAsyncMock(true),
      openSettings: createAsyncMock(),
    },
    location: createLocation(permissions.location),
    network: { addChangeListener: networkListeners.add, emitChange: networkListeners.emit },
    notifications: createNotifications(permissions.notifications),
    photoPicker: { pickPhoto: createAsyncMock(createPickedFile()) },
    secureStorage: createSecureStorage(),
    sharing: {
      shareText: createAsyncMock(),
      shareDownload: createAsyncMock(),
      sharePdf: createAsyncMock(),
    },
  };
}
