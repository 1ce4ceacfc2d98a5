import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Header from '../../components/Header';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { useConfirm } from '../../context/OverlayContext';
import { formatList } from '../../utils/text';
import { useOpenCheckIns } from './queries';
import RollCallProgress from './RollCallProgress';
import RollCallRow from './RollCallRow';
import { useRollCall } from './useRollCall';

/** @param {{site: import('../../services/api/schema').SiteDetail, navigation: object}} props */
export default function RollCallScreen({ site, navigation }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const query = useOpenCheckIns(site.id);
  const { presentIds, togglePresence, resetRollCall } = useRollCall(site.id);
  const checkIns = query.data?.items ?? [];
  const missingNames = checkIns
    .filter(({ id }) => !presentIds.includes(id))
    .map(({ visitorName }) => visitorName);

  function confirmMissingPeople() {
    return confirm({
      title: t('sites.rollCall.missingTitle', { count: missingNames.length }),
      message: formatList(missingNames),
      confirmLabel: t('sites.rollCall.finishAnyway'),
      cancelLabel: t('sites.rollCall.keepCounting'),
      destructive: true,
    });
  }

  async function handleFinish() {
    if (missingNames.length > 0 && !(await confirmMissingPeople())) return;
    navigation.goBack();
    resetRollCall();
  }

  const header = (
    <Header tone="navy" title={t('sites.rollCall.title')}>
      {query.data ? (
        <RollCallProgress
          siteName={site.name}
          totalCount={checkIns.length}
          missingCount={missingNames.length}
          updatedAt={query.data.updatedAt}
        />
      ) : null}
    </Header>
  );
  const finishButton = (
    <Button
      variant={missingNames.length > 0 ? 'secondary' : 'primary'}
      label={t('sites.rollCall.finish')}
      onPress={handleFinish}
    />
  );

  return (
    <Screen
      background="surface"
      header={header}
      offlineDetail={t('sites.rollCall.offlineDetail')}
      footer={checkIns.length > 0 ? finishButton : null}
    >
      <QueryList
        variant="rows"
        query={query}
        empty={{
          art: 'empty-lifebuoy',
          title: t('sites.onSite.emptyTitle'),
          message: t('sites.onSite.emptyMessage', { site: site.name }),
        }}
        renderItem={({ item }) => (
          <RollCallRow
            checkIn={item}
            isPresent={presentIds.includes(item.id)}
            onToggle={() => togglePresence(item.id)}
          />
        )}
      />
    </Screen>
  );
}
