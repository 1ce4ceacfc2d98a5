import { StyleSheet, View } from 'react-native';

import { MaxFontScaleContext } from '../context/MaxFontScaleContext';
import { useIsLargeText } from '../utils/useIsLargeText';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

function wrapText(content, textProps) {
  return typeof content === 'string' ? <Text {...textProps}>{content}</Text> : content;
}

/**
 * A row with no horizontal padding of its own. Under large text, `trailing` moves below the title.
 *
 * @param {object} props Other props, such as `role` and `aria-checked`, go to the pressable area.
 * @param {React.ReactNode} props.title
 * @param {string} [props.titleColor] A key of `theme.colors`; it also colors `icon`.
 * @param {React.ReactNode} [props.subtitle]
 * @param {string} [props.icon] A bare leading icon.
 * @param {React.ReactNode} [props.leading] A tile, thumbnail or avatar.
 * @param {React.ReactNode} [props.trailing] A value or pill, inside the pressable area.
 * @param {React.ReactNode} [props.action] Buttons or a switch, outside the pressable area.
 * @param {boolean} [props.chevron]
 * @param {boolean} [props.compact] The 46-point row of menus and pick lists.
 * @param {() => void} [props.onPress]
 */
export default function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  chevron = false,
  compact = false,
  style,
  ...contentProps
}) {
  const isLargeText = useIsLargeText();
  const Content = contentProps.onPress ? Touchable : View;
  const titleProps = compact ? { variant: 'body', weight: 'medium' } : { variant: 'label' };
  const trailingBlock = trailing ? (
    <View style={isLargeText ? styles.stackedTrailing : styles.trailing}>
      {wrapText(trailing, { variant: 'meta', color: 'textSecondary', align: isLargeText ? 'left' : 'right' })}
    </View>
  ) : null;

  return (
    <View style={[styles.row, style]}>
      <Content style={[styles.content, compact && styles.compact]} {...contentProps}>
        {icon ? <Icon name={icon} size={22} color={titleColor} /> : leading}
        <View style={styles.text}>
          {wrapText(title, { ...titleProps, color: titleColor })}
          {subtitle ? wrapText(subtitle, { variant: 'meta', color: 'textSecondary' }) : null}
          {isLargeText ? trailingBlock : null}
        </View>
        {isLargeText ? null : trailingBlock}
        {chevron ? <Icon name="chevron-forward" size={18} /> : null}
      </Content>
      <MaxFontScaleContext value={1.3}>{action}</MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  content: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
  compact: { minHeight: 46, paddingVertical: 6 },
  text: { flex: 1, gap: 1 },
  stackedTrailing: { alignItems: 'flex-start', marginTop: 4 },
  trailing: { maxWidth: '50%', alignItems: 'flex-end' },
});
