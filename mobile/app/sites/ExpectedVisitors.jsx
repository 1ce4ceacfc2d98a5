import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Note from '../../components/Note';
import SectionHeader from '../../components/SectionHeader';
import ExpectedVisitorRow from './ExpectedVisitorRow';
import { useExpectedVisitors } from './queries';

const COLLAPSED_ROW_COUNT = 2;

/**
 * Lists hired crew who are not on site. Renders nothing when there are none.
 *
 * @param {{site: import('../../services/api/schema').SiteDetail}} props
 */
export default function ExpectedVisitors({ site }) {
  const { t } = useTranslation();
  const query = useExpectedVisitors(site);
  const [isExpanded, setIsExpanded] = useState(false);
  const absentVisitors = (query.data ?? []).filter((visitor) => !visitor.onSite);
  const listedVisitors = isExpanded ? absentVisitors : absentVisitors.slice(0, COLLAPSED_ROW_COUNT);
  const expandAction = {
    label: t('sites.expected.seeAll', { count: absentVisitors.length }),
    onPress: () => setIsExpanded(true),
  };

  if (query.isLoadingError) {
    return (
      <Note tone="warning" action={{ label: t('common.retry'), onPress: () => query.refetch() }}>
        {t('sites.expected.loadFailed')}
      </Note>
    );
  }
  if (absentVisitors.length === 0) return null;

  return (
    <Card divided>
      <SectionHeader
        title={t('sites.expected.title')}
        action={listedVisitors.length < absentVisitors.length ? expandAction : undefined}
        style={styles.header}
      />
      {listedVisitors.map((visitor) => (
        <ExpectedVisitorRow key={visitor.contractId} siteId={site.id} expectedVisitor={visitor} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 12 },
});
