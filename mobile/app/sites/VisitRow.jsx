import { useTranslation } from 'react-i18next';

import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { formatDuration } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import CheckInAvatar from './CheckInAvatar';
import { getSiteTime } from './formatting';

/** @param {{checkIn: import('../../services/api/schema').CheckInSummary, onPress: () => void}} props */
export default function VisitRow({ checkIn, onPress }) {
  const { t } = useTranslation();
  const { inAt, outAt, overnight } = checkIn;
  const times = (
    <>
      <Text variant="meta" weight="semibold" tabular>
        {[inAt, outAt].filter(Boolean).map(getSiteTime).join('–')}
      </Text>
      <Text variant="caption" color={outAt ? 'textTertiary' : 'success'}>
        {outAt ? formatDuration(inAt, outAt) : t('sites.log.stillOnSite')}
      </Text>
      {overnight ? (
        <Text variant="caption" color="warning">
          {t('sites.onSite.overnight')}
        </Text>
      ) : null}
    </>
  );
  return (
    <ListRow
      leading={<CheckInAvatar checkIn={checkIn} size={40} />}
      title={checkIn.visitorName}
      subtitle={joinDetails(checkIn.role, checkIn.company)}
      trailing={times}
      onPress={onPress}
    />
  );
}
