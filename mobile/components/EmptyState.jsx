import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '../context/ThemeContext';
import Button from './Button';
import IconTile from './IconTile';
import Illustration from './Illustration';
import Text from './Text';

const MIN_HEIGHT_FOR_FULL_ART = 700;
const CONTENT_WIDTH = 310;
const TEXT_WIDTH_UNDER_ART = 280;

/**
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {string} [props.art] The name of an `Illustration`.
 * @param {boolean} [props.compact] Halves the illustration, as a short window does.
 * @param {string} [props.icon] Replaces the illustration, for errors and small areas.
 * @param {string} [props.tone] The tone of `icon`.
 * @param {object} [props.action] Props of the primary `Button`.
 * @param {object} [props.secondaryAction] Props of the secondary `Button`.
 */
export default function EmptyState({
  title,
  message,
  art = 'empty',
  compact = false,
  icon,
  tone,
  action,
  secondaryAction,
  style,
}) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = compact || height / fontScale < MIN_HEIGHT_FOR_FULL_ART;
  const textWidth = icon ? CONTENT_WIDTH : TEXT_WIDTH_UNDER_ART;
  return (
    <View style={[styles.container, style]}>
      {icon ? (
        <IconTile icon={icon} tone={tone} size={72} style={styles.disc} />
      ) : (
        <Illustration name={art} style={isCompact ? styles.compactArt : styles.art} />
      )}
      <View style={[styles.section, { maxWidth: textWidth * fontScale }]}>
        <Text role="heading" aria-level={2} variant={icon ? 'title' : 'titleLarge'} align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action || secondaryAction ? (
        <View style={[styles.section, styles.actions]}>
          {action ? <Button {...action} /> : null}
          {secondaryAction ? <Button variant="secondary" {...secondaryAction} /> : null}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: 24 },
  art: { width: 220, height: 200 },
  compactArt: { width: 110, height: 100 },
  disc: { borderRadius: radii.round },
  section: { width: '100%', gap: 8 },
  actions: { maxWidth: CONTENT_WIDTH, marginTop: 4 },
}));
