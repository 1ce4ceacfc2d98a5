import { CameraView as ExpoCameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import { encodePhoto } from './pickedFile';

/**
 * The camera preview. Mount it only with permission and only while its screen is focused.
 *
 * @param {object} props
 * @param {import('react').Ref<{takePhoto: () => Promise<import('.').PickedFile>}>} props.ref
 * @param {() => void} [props.onReady] `takePhoto` rejects before this is called.
 * @param {() => void} [props.onError] Called when the camera cannot start.
 * @param {import('react-native').ViewStyle} [props.style]
 */
export default function CameraView({ ref, onReady, onError, style }) {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current.takePictureAsync();
      return encodePhoto(picture.uri);
    },
  }));

  return <ExpoCameraView ref={cameraRef} onCameraReady={onReady} onMountError={onError} style={style} />;
}
