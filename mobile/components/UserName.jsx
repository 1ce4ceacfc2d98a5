import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import Icon from './Icon';
import Text from './Text';

/**
 * A name followed by the verified mark.
 *
 * @param {{user: {name: string, verified?: boolean}, variant?: string, style?: object}} props Other props go to `Text`.
 */
export default function UserName({ user, variant = 'headline', style, ...textProps }) {
  const { t } = useTranslation();
  const { typography } = useTheme();
  return (
    <View style={[styles.row, style]}>
      <Text variant={variant} numberOfLines={1} style={styles.name} {...textProps}>
        {user.name}
      </Text>
      {user.verified ? (
        <View accessible role="img" aria-label={t('common.verified')}>
          <Icon
            name="shield-checkmark"
            size={Math.min(20, typography[variant].fontSize - 1)}
            color="primary"
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 4 },
  name: { flexShrink: 1 },
});
