import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import Pill from '../../../components/Pill';
import PillRow from '../../../components/PillRow';
import SectionHeader from '../../../components/SectionHeader';
import Text from '../../../components/Text';
import { formatRelativeTime } from '../../../utils/dates';
import { useCatalog } from '../../catalog/queries';

/** @param {{job: import('../../../services/api/schema').JobDetail}} props */
export default function AboutCard({ job: { description, roleTags, publishedAt } }) {
  const { t } = useTranslation();
  const { getRoleLabel } = useCatalog();
  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t('jobs.detail.about')}
        detail={publishedAt ? formatRelativeTime(publishedAt) : null}
      />
      {description ? <Text selectable>{description}</Text> : null}
      <PillRow>
        {roleTags.map((code) => (
          <Pill key={code} tone="outline" label={getRoleLabel(code)} />
        ))}
      </PillRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
});
