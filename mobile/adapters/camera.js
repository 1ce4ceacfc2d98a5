import { Camera } from 'expo-camera';

import CameraView from './CameraView';
import { getPermissionState } from './permissions';

export default {
  getPermission: async () => getPermissionState(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => getPermissionState(await Camera.requestCameraPermissionsAsync()),
  CameraView,
};
