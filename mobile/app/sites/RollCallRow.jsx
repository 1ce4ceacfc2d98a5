import { useTranslation } from 'react-i18next';

import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { useAdapters } from '../../context/AdaptersContext';
import { joinDetails } from '../../utils/text';
import { useContactActions } from './useContactActions';

/** @param {{checkIn: import('../../services/api/schema').OpenCheckIn, isPresent: boolean, onToggle: () => void}} props */
export default function RollCallRow({ checkIn, isPresent, onToggle }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { callVisitor } = useContactActions();
  const name = checkIn.visitorName;

  function handlePress() {
    haptics.playSelection();
    onToggle();
  }

  return (
    <ListRow
      role="checkbox"
      aria-checked={isPresent}
      leading={
        <Icon
          name={isPresent ? 'checkmark-circle' : 'ellipse-outline'}
          size={34}
          color={isPresent ? 'success' : 'borderStrong'}
        />
      }
      title={<Text variant="headline">{name}</Text>}
      subtitle={joinDetails(checkIn.role, checkIn.company, checkIn.overnight && t('sites.onSite.overnight'))}
      action={
        checkIn.phone ? (
          <IconButton
            variant="secondary"
            icon="call-outline"
            label={t('sites.visitors.call', { name })}
            onPress={() => callVisitor(checkIn)}
          />
        ) : null
      }
      onPress={handlePress}
    />
  );
}
