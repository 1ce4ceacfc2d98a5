import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { openCrewPicks } from './openCrewPicks';

/** @param {{jobId: string}} props An open job of the signed-in user. */
export default function CrewPicksLink({ jobId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card divided>
      <ListRow
        chevron
        icon="sparkles"
        title={t('recommendations.findCrew.title')}
        subtitle={t('recommendations.findCrew.subtitle')}
        onPress={() => openCrewPicks(navigation, jobId)}
      />
    </Card>
  );
}
