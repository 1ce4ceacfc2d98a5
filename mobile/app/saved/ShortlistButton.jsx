import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import { useAddToShortlist, useIsShortlisted } from './queries';
import ShortlistNoteSheet from './ShortlistNoteSheet';

/**
 * Adds `crew` to the shortlist if needed, and opens the note.
 *
 * @param {{crew: import('../../services/api/schema').UserSummary}} props Other props go to `IconButton`.
 */
export default function ShortlistButton({ crew, ...buttonProps }) {
  const { t } = useTranslation();
  const isShortlisted = useIsShortlisted(crew.id);
  const addToShortlist = useAddToShortlist();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);

  return (
    <>
      <IconButton
        icon={isShortlisted || addToShortlist.isPending ? 'bookmark' : 'bookmark-outline'}
        label={t(isShortlisted ? 'saved.shortlist.edit' : 'saved.shortlist.add', { name: crew.name })}
        onPress={isShortlisted ? openSheet : () => addToShortlist.mutate(crew.id, { onSuccess: openSheet })}
        {...buttonProps}
      />
      {isSheetOpen ? <ShortlistNoteSheet crew={crew} onClose={() => setIsSheetOpen(false)} /> : null}
    </>
  );
}
