import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Text from './Text';

const LOGO_SOURCE = require('../assets/logo.svg');

/** @param {{size?: number, wordmark?: boolean, style?: object}} props `wordmark` adds the app's name. */
export default function Logo({ size = 48, wordmark = false, style }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.appName')} style={[styles.logo, style]}>
      <Image source={LOGO_SOURCE} accessibilityLabel="" style={{ width: size, height: size }} />
      {wordmark ? <Text variant="titleLarge">{t('common.appName')}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
