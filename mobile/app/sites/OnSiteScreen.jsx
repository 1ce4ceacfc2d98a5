import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Header from '../../components/Header';
import ListRow from '../../components/ListRow';
import PillRow from '../../components/PillRow';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import TextButton from '../../components/TextButton';
import { formatDuration } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { useNow } from '../../utils/useNow';
import CheckInAvatar from './CheckInAvatar';
import CheckOutButton from './CheckOutButton';
import OnSitePill from './OnSitePill';
import { useOpenCheckIns } from './queries';

/** @param {{site: import('../../services/api/schema').SiteDetail, navigation: object}} props */
export default function OnSiteScreen({ site, navigation }) {
  const { t } = useTranslation();
  const now = useNow();
  const query = useOpenCheckIns(site.id);
  const count = query.data?.items.length ?? 0;
  const openRoute = (routeName) => navigation.navigate(routeName, { siteId: site.id });

  function renderCheckIn({ item: checkIn }) {
    const details = (
      <>
        <Text variant="meta" color="textSecondary">
          {joinDetails(checkIn.role, checkIn.company)}
        </Text>
        <PillRow style={styles.pills}>
          <OnSitePill checkIn={checkIn} />
          <Text variant="caption" color="textTertiary">
            {formatDuration(checkIn.inAt, now)}
          </Text>
        </PillRow>
      </>
    );
    return (
      <ListRow
        leading={<CheckInAvatar checkIn={checkIn} />}
        title={checkIn.visitorName}
        subtitle={details}
        action={<CheckOutButton siteId={site.id} checkIn={checkIn} icon={null} />}
      />
    );
  }

  return (
    <Screen
      background="surface"
      header={
        <Header
          title={t('sites.onSite.title')}
          actions={<TextButton label={t('sites.log.title')} onPress={() => openRoute('VisitorLog')} />}
        />
      }
      offlineDetail={t('sites.offlineDetail')}
      footer={
        count > 0 ? (
          <Button
            icon="checkbox-outline"
            label={t('sites.rollCall.start')}
            onPress={() => openRoute('RollCall')}
          />
        ) : null
      }
    >
      <QueryList
        variant="rows"
        query={query}
        header={
          count > 0 ? <SectionHeader title={site.name} detail={t('sites.onSite.count', { count })} /> : null
        }
        empty={{
          art: 'empty-lighthouse',
          title: t('sites.onSite.emptyTitle'),
          message: t('sites.onSite.emptyMessage', { site: site.name }),
          action: {
            label: t('sites.onSite.emptyAction'),
            icon: 'log-in-outline',
            onPress: () => openRoute('CheckIn'),
          },
        }}
        renderItem={renderCheckIn}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pills: { marginTop: 4 },
});
