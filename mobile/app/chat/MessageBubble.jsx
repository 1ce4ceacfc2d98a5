import { useTranslation } from 'react-i18next';

import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useAdapters } from '../../context/AdaptersContext';
import { createStyles } from '../../context/ThemeContext';
import { isOutboxEntry } from './messageRows';

const TEXT_COLORS = { sent: 'onPrimary', removed: 'textTertiary' };

// A screen reader's double tap opens the menu that otherwise takes a long press.
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

function getAppearance(row, isOwn) {
  if (row.removed) return 'removed';
  if (isOutboxEntry(row)) return row.errorCode ? 'failed' : 'queued';
  return isOwn ? 'sent' : 'received';
}

/** @param {{row: object, isOwn: boolean, onSelect: () => void}} props `row` is a message or an outbox entry. */
export default function MessageBubble({ row, isOwn, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useAdapters();
  const appearance = getAppearance(row, isOwn);

  function handleLongPress() {
    haptics.playSelection();
    onSelect();
  }

  return (
    <Touchable
      feedback="scale"
      hitSlop={2}
      accessibilityHint={t('chat.actions.hint')}
      disabled={row.removed}
      onPress={appearance === 'failed' ? onSelect : undefined}
      onLongPress={handleLongPress}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onSelect}
      style={[styles.bubble, isOwn ? styles.ownCorner : styles.peerCorner, styles[appearance]]}
    >
      <Text color={TEXT_COLORS[appearance]}>{row.removed ? t('chat.removed') : row.body}</Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  bubble: {
    maxWidth: '81%',
    paddingHorizontal: 13,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: radii.bubble,
  },
  ownCorner: { borderBottomRightRadius: 6 },
  peerCorner: { borderBottomLeftRadius: 6 },
  sent: { borderColor: colors.primary, backgroundColor: colors.primary },
  received: { borderColor: colors.border, backgroundColor: colors.surface },
  queued: { borderStyle: 'dashed', borderColor: colors.primary, backgroundColor: colors.primarySoft },
  failed: { borderColor: colors.danger, backgroundColor: colors.dangerSoft },
  removed: { borderColor: colors.border },
}));
