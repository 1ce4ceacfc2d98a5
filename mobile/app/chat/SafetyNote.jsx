import { useTranslation } from 'react-i18next';

import Note from '../../components/Note';
import { useCurrentUser } from '../auth/queries';

/**
 * Opens a crew member's chat with an employer; renders nothing in any other chat.
 *
 * @param {{conversation?: import('../../services/api/schema').ConversationDetail}} props
 */
export default function SafetyNote({ conversation }) {
  const { t } = useTranslation();
  const { mode } = useCurrentUser();
  if (mode !== 'crew' || !conversation?.peerIsEmployer) return null;

  return (
    <Note icon="shield-checkmark" title={t('chat.safety.title')}>
      {t('chat.safety.message')}
    </Note>
  );
}
