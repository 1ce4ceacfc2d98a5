import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import Text from '../../components/Text';
import { joinDetails } from '../../utils/text';
import DocumentStatus from './DocumentStatus';
import OnSitePill from './OnSitePill';
import VisitorActions from './VisitorActions';

/** @param {{visitor: import('../../services/api/schema').VisitorDetail, onEdit: () => void}} props */
export default function VisitorCard({ visitor, onEdit }) {
  const { t } = useTranslation();
  const title = (
    <View style={styles.title}>
      <Text variant="headline" numberOfLines={2} style={styles.name}>
        {visitor.name}
      </Text>
      {visitor.openCheckIn ? (
        <OnSitePill checkIn={visitor.openCheckIn} />
      ) : (
        <Pill label={visitor.archived ? t('sites.filters.archived') : t('sites.visitors.offSite')} />
      )}
    </View>
  );

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar user={visitor} />}
        title={title}
        subtitle={joinDetails(visitor.company, visitor.service)}
        accessibilityHint={t('sites.visitorForm.editTitle')}
        onPress={onEdit}
      />
      <DocumentStatus documents={visitor.documents} />
      <VisitorActions visitor={visitor} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4, paddingBottom: 14 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  name: { flexShrink: 1 },
});
