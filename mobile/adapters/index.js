import { io } from 'socket.io-client';

import camera from './camera';
import clipboard from './clipboard';
import crashReporter from './crashReporter';
import documentPicker from './documentPicker';
import fileCache from './fileCache';
import haptics from './haptics';
import links from './links';
import location from './location';
import network from './network';
import notifications from './notifications';
import photoPicker from './photoPicker';
import secureStorage from './secureStorage';
import sharing from './sharing';

/**
 * @typedef {object} PickedFile
 * @property {string} uri A local address that an image component can show.
 * @property {string} name
 * @property {string} mimeType
 * @property {number} size In bytes.
 * @property {unknown} formPart The value that `uploadFile` appends to its form data.
 */

export default {
  camera,
  clipboard,
  crashReporter,
  createSocket: io,
  documentPicker,
  fileCache,
  haptics,
  links,
  location,
  network,
  notifications,
  photoPicker,
  secureStorage,
  sharing,
};
