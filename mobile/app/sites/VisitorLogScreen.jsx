import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Header from '../../components/Header';
import OnlineButton from '../../components/OnlineButton';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { formatDate, formatDateRange } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { getSiteDate } from './formatting';
import LogRangeChips from './LogRangeChips';
import { getRecentRange } from './logRanges';
import { useExportLog } from './mutations';
import { useCheckInLog } from './queries';
import VisitRow from './VisitRow';
import VisitSheet from './VisitSheet';

const INITIAL_DAY_COUNT = 7;

/** @param {{site: import('../../services/api/schema').SiteDetail}} props */
export default function VisitorLogScreen({ site }) {
  const { t } = useTranslation();
  const [chosenRange, setChosenRange] = useState(null);
  const [openVisit, setOpenVisit] = useState(null);
  const range = chosenRange ?? getRecentRange(site.today, INITIAL_DAY_COUNT);
  const query = useCheckInLog(site.id, range);
  const exportLog = useExportLog(site);

  function renderVisit({ item: checkIn, index }) {
    const date = getSiteDate(checkIn.inAt);
    const startsDay = index === 0 || getSiteDate(query.items[index - 1].inAt) !== date;
    return (
      <>
        {startsDay ? (
          <Text role="heading" aria-level={2} variant="label" color="textSecondary" style={styles.day}>
            {date === site.today ? t('common.dates.today') : formatDate(date, { weekday: true })}
          </Text>
        ) : null}
        <VisitRow checkIn={checkIn} onPress={() => setOpenVisit(checkIn)} />
      </>
    );
  }

  const header = (
    <Header title={t('sites.log.title')}>
      <LogRangeChips today={site.today} range={range} onChange={setChosenRange} />
    </Header>
  );
  const footer = (
    <>
      <Text variant="meta" color="textSecondary" align="center" numberOfLines={1}>
        {joinDetails(formatDateRange(range.start, range.end), site.name)}
      </Text>
      <OnlineButton
        icon="share-outline"
        label={t('sites.log.export')}
        loading={exportLog.isPending}
        onPress={() => exportLog.mutate(range)}
      />
    </>
  );

  return (
    <Screen background="surface" header={header} footer={footer}>
      <QueryList
        variant="rows"
        query={query}
        empty={{
          art: 'empty-document',
          title: t('sites.log.emptyTitle'),
          message: t('sites.log.emptyMessage'),
        }}
        renderItem={renderVisit}
      />
      {openVisit ? (
        <VisitSheet siteId={site.id} checkIn={openVisit} onClose={() => setOpenVisit(null)} />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: 16 },
});
