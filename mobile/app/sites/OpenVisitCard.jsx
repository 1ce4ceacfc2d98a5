import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import MetaItem from '../../components/MetaItem';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import { joinDetails } from '../../utils/text';
import { formatSiteTimestamp } from './formatting';
import OnSitePill from './OnSitePill';

/** @param {{checkIn: import('../../services/api/schema').CheckInSummary, today: string}} props */
export default function OpenVisitCard({ checkIn, today }) {
  const { t } = useTranslation();
  const sinceText = t('sites.onSite.since', { time: formatSiteTimestamp(checkIn.inAt, today) });
  return (
    <Card style={styles.card}>
      <SectionHeader title={t('sites.checkIn.openVisitTitle')}>
        <OnSitePill checkIn={checkIn} />
      </SectionHeader>
      <MetaItem icon="time-outline" label={joinDetails(sinceText, checkIn.role)} />
      <Text variant="bodySmall">{t('sites.checkIn.openVisitMessage', { name: checkIn.visitorName })}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
