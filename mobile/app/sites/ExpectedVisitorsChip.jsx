import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Chip from '../../components/Chip';
import Divider from '../../components/Divider';
import QueryView from '../../components/QueryView';
import Sheet from '../../components/Sheet';
import SkeletonRow from '../../components/SkeletonRow';
import Text from '../../components/Text';
import ExpectedVisitorRow from './ExpectedVisitorRow';
import { useExpectedVisitors } from './queries';

/**
 * Counts the hired crew who are not on site, and lists them in a sheet. Renders nothing when there are none.
 *
 * @param {{site: import('../../services/api/schema').SiteDetail}} props
 */
export default function ExpectedVisitorsChip({ site }) {
  const { t } = useTranslation();
  const query = useExpectedVisitors(site);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const absentVisitors = (query.data ?? []).filter((visitor) => !visitor.onSite);
  if (absentVisitors.length === 0 && !query.isLoadingError && !isSheetOpen) return null;

  return (
    <>
      <Chip
        icon="time-outline"
        label={t('sites.expected.count', { count: absentVisitors.length })}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('sites.expected.title')}>
        <QueryView query={query} skeleton={<SkeletonRow />}>
          {() => (
            <View>
              <Text color="textSecondary" variant="bodySmall">
                {t('sites.expected.explanation')}
              </Text>
              {absentVisitors.map((visitor, index) => (
                <Fragment key={visitor.contractId}>
                  {index > 0 ? <Divider /> : null}
                  <ExpectedVisitorRow siteId={site.id} expectedVisitor={visitor} />
                </Fragment>
              ))}
            </View>
          )}
        </QueryView>
      </Sheet>
    </>
  );
}
