import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import Icon from './Icon';
import Text from './Text';

// A longer name is truncated, and the ellipsis would hide a mark inside its text.
const MAX_INLINE_NAME_LENGTH = 32;
const NO_BREAK_SPACE = '\u00a0';

/**
 * A name followed by the verified mark.
 *
 * @param {object} props Other props go to `Text`.
 * @param {{name: string, verified?: boolean}} props.user
 * @param {number} [props.numberOfLines] Above 1, the mark follows the last word of a wrapped name.
 */
export default function UserName({
  user,
  variant = 'headline',
  weight,
  numberOfLines = 1,
  style,
  ...textProps
}) {
  const { t } = useTranslation();
  const { typography } = useTheme();
  const fontProps = { variant, weight };
  const mark = (
    <Icon name="shield-checkmark" size={Math.min(20, typography[variant].fontSize - 1)} color="primary" />
  );
  const hasInlineMark = user.verified && numberOfLines > 1 && user.name.length <= MAX_INLINE_NAME_LENGTH;

  return (
    <View style={[styles.row, style]}>
      <Text
        aria-label={user.verified ? `${user.name}, ${t('common.verified')}` : undefined}
        numberOfLines={hasInlineMark ? undefined : numberOfLines}
        style={styles.name}
        {...fontProps}
        {...textProps}
      >
        {hasInlineMark ? (
          <>
            <Text {...fontProps}>{user.name}</Text>
            {NO_BREAK_SPACE}
            {mark}
          </>
        ) : (
          user.name
        )}
      </Text>
      {user.verified && !hasInlineMark ? mark : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 4 },
  name: { flexShrink: 1 },
});
