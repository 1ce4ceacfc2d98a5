import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Header from '../../components/Header';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useAdapters } from '../../context/AdaptersContext';
import { createStyles } from '../../context/ThemeContext';
import { useAndroidBack } from '../../utils/useAndroidBack';

/**
 * A full-screen viewfinder. Render it only with the camera permission.
 *
 * @param {object} props
 * @param {(file: import('../../adapters').PickedFile) => void} props.onCapture
 * @param {() => void} props.onError Called when the camera cannot start or take the photo.
 * @param {() => void} props.onClose
 */
export default function DocumentCamera({ onCapture, onError, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { CameraView } = useAdapters().camera;
  const cameraRef = useRef(null);
  const [canCapture, setCanCapture] = useState(false);
  useAndroidBack(onClose, isFocused);

  function handleCapture() {
    setCanCapture(false);
    cameraRef.current.takePhoto().then(onCapture, onError);
  }

  return (
    <Screen
      background="navy"
      header={
        <Header tone="navy" leading="close" title={t('credentials.camera.title')} onLeadingPress={onClose} />
      }
    >
      <View style={styles.viewfinder}>
        {isFocused ? (
          <CameraView
            ref={cameraRef}
            onReady={() => setCanCapture(true)}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
        <View style={styles.frame} />
      </View>
      <View style={[styles.controls, { paddingBottom: insets.bottom + 20 }]}>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('credentials.camera.guide')}
        </Text>
        <Touchable
          aria-label={t('credentials.camera.capture')}
          disabled={!canCapture}
          onPress={handleCapture}
          style={styles.shutter}
        >
          <View style={[styles.shutterDisc, !canCapture && styles.disabled]} />
        </Touchable>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  viewfinder: { flex: 1, padding: 20 },
  frame: { flex: 1, borderWidth: 2, borderColor: colors.accent, borderRadius: radii.bubble },
  controls: { alignItems: 'center', gap: 16, paddingTop: 16, paddingHorizontal: 24 },
  shutter: {
    width: 72,
    height: 72,
    padding: 4,
    borderWidth: 3,
    borderColor: colors.onNavy,
    borderRadius: radii.round,
  },
  shutterDisc: { flex: 1, borderRadius: radii.round, backgroundColor: colors.onNavy },
  disabled: { opacity: 0.4 },
}));
