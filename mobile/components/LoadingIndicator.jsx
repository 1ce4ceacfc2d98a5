import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../context/ThemeContext';

export default function LoadingIndicator({ style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // The native `ActivityIndicator` ignores `aria-label`.
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      color={colors.primary}
      style={style}
    />
  );
}
