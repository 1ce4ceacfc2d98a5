import { CameraView as ExpoCameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import { encodePhoto } from './pickedFile';

/**
 * The camera preview. Mount it only with permission and only while its screen is focused.
 *
 * @param {object} props
 * @param {import('react').Ref<{takePhoto: () => Promise<import('.').PickedFile>}>} props.ref
 * @param {'back' | 'front'} [props.facing]
 * @param {() => void} [props.onReady] `takePhoto` rejects before this is called.
 * @param {() => void} [props.onError] Called when the camera cannot start.
 * @param {import('react-native').ViewStyle} [props.style]
 */
export default function CameraView({ ref, facing = 'back', onReady, onError, style }) {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current.takePictureAsync();
      return encodePhoto(picture.uri);
    },
  }));

  return (
    <ExpoCameraView
      ref={cameraRef}
      facing={facing}
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}
