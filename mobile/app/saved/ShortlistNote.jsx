import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { createStyles } from '../../context/ThemeContext';
import ShortlistNoteSheet from './ShortlistNoteSheet';

/**
 * The note on a shortlisted user. A tap edits it.
 *
 * @param {{crew: import('../../services/api/schema').UserSummary, note: string}} props
 */
export default function ShortlistNote({ crew, note }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Touchable onPress={() => setIsEditing(true)} style={styles.note}>
        <Text variant="bodySmall" color={note ? 'textPrimary' : 'textSecondary'} style={styles.text}>
          {note || t('saved.shortlist.addNote')}
        </Text>
        <Icon name="create-outline" size={18} />
      </Touchable>
      {isEditing ? <ShortlistNoteSheet crew={crew} onClose={() => setIsEditing(false)} /> : null}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  note: {
    minHeight: spacing.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.note,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flex: 1 },
}));
