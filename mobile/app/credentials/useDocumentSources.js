import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../context/AdaptersContext';
import { useToast } from '../../context/OverlayContext';

/**
 * The ways to get a document. When the camera or the photo library is unavailable, the file picker opens and
 * `unavailableSource` names the cause.
 *
 * @param {(file: import('../../adapters').PickedFile) => void} onPick
 */
export function useDocumentSources(onPick) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { camera, documentPicker, photoPicker } = useAdapters();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [unavailableSource, setUnavailableSource] = useState(null);

  function handleResult(file) {
    setIsCameraOpen(false);
    if (file) onPick(file);
  }

  function chooseFile() {
    return documentPicker
      .pickDocument()
      .then(handleResult, () => showToast(t('credentials.upload.pickFailed'), { tone: 'error' }));
  }

  function fallBackToFile(source) {
    setIsCameraOpen(false);
    setUnavailableSource(source);
    return chooseFile();
  }

  async function takePhoto() {
    if ((await camera.requestPermission()) === 'granted') setIsCameraOpen(true);
    else await fallBackToFile('camera');
  }

  return {
    takePhoto,
    choosePhoto: () => photoPicker.pickPhoto().then(handleResult, () => fallBackToFile('photos')),
    chooseFile,
    unavailableSource,
    isCameraOpen,
    cameraProps: {
      onCapture: handleResult,
      onError: () => fallBackToFile('camera'),
      onClose: () => setIsCameraOpen(false),
    },
  };
}
