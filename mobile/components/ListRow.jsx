import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MaxFontScaleContext } from '../context/MaxFontScaleContext';
import { useIsLargeText } from '../utils/useIsLargeText';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

const MIN_WIDTH_FOR_TWO_ACCESSORIES = 360;

function wrapText(content, textProps) {
  return typeof content === 'string' ? <Text {...textProps}>{content}</Text> : content;
}

/**
 * A row with no horizontal padding of its own. Where space is short, `trailing` moves below the title.
 *
 * @param {object} props Other props, such as `role` and `aria-checked`, go to the pressable area.
 * @param {React.ReactNode} props.title
 * @param {string} [props.titleColor] A key of `theme.colors`; it also colors `icon`.
 * @param {React.ReactNode} [props.subtitle]
 * @param {string} [props.icon] Drawn on a tile, or bare in a compact row.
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
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_TWO_ACCESSORIES;
  const isCrowded = useIsLargeText() || (isNarrow && Boolean(action));
  const isStacked = isCrowded && trailing?.type !== Icon;
  const Content = contentProps.onPress ? Touchable : View;
  const titleProps = compact ? { variant: 'body', weight: 'medium' } : { variant: 'label' };
  const trailingBlock = trailing ? (
    <View style={isStacked ? styles.stackedTrailing : styles.trailing}>
      {wrapText(trailing, { variant: 'meta', color: 'textSecondary', align: isStacked ? 'left' : 'right' })}
    </View>
  ) : null;

  function renderIcon() {
    if (compact) return <Icon name={icon} size={22} color={titleColor} />;
    return <IconTile icon={icon} tone={titleColor === 'danger' ? 'danger' : 'primary'} />;
  }

  return (
    <View style={[styles.row, style]}>
      <Content style={[styles.content, compact && styles.compact]} {...contentProps}>
        {icon ? renderIcon() : leading}
        <View style={styles.text}>
          {wrapText(title, { ...titleProps, color: titleColor })}
          {subtitle ? wrapText(subtitle, { variant: 'meta', color: 'textSecondary' }) : null}
          {isStacked ? trailingBlock : null}
        </View>
        {isStacked ? null : trailingBlock}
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
