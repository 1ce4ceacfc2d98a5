import { useTranslation } from 'react-i18next';

import ProfileSection from '../profiles/ProfileSection';
import { useIsShortlisted, useShortlistNote } from './queries';
import ShortlistNote from './ShortlistNote';

/**
 * The viewer's note on the profile of a shortlisted user.
 *
 * @param {{crew: import('../../services/api/schema').UserSummary}} props
 */
export default function ShortlistSection({ crew }) {
  const { t } = useTranslation();
  const isShortlisted = useIsShortlisted(crew.id);
  const { data } = useShortlistNote(crew.id, { enabled: isShortlisted });
  if (!isShortlisted || !data) return null;

  return (
    <ProfileSection title={t('saved.shortlist.sectionTitle')} detail={t('saved.shortlist.onlyYou')}>
      <ShortlistNote crew={crew} note={data.note} />
    </ProfileSection>
  );
}
