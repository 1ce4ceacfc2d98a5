import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SkeletonRow from '../../components/SkeletonRow';
import Text from '../../components/Text';
import { formatDayLabel } from '../../utils/dates';
import { useXpEvents } from './queries';
import { XP_REASON_ICONS } from './xpReasons';

export default function XpHistoryScreen() {
  const { t } = useTranslation();
  const query = useXpEvents();

  return (
    <Screen background="surface" header={<Header title={t('rewards.history.title')} />}>
      <QueryList
        variant="rows"
        skeleton={<SkeletonRow tile />}
        query={query}
        empty={{
          art: 'empty-chest',
          title: t('rewards.history.emptyTitle'),
          message: t('rewards.history.emptyMessage'),
        }}
        renderItem={({ item }) => (
          <ListRow
            leading={<IconTile icon={XP_REASON_ICONS[item.reason]} />}
            title={t(`rewards.history.reasons.${item.reason}`)}
            subtitle={formatDayLabel(item.createdAt)}
            trailing={
              <Text tabular variant="label" color="success">
                {t('rewards.gainedXp', { xp: item.points })}
              </Text>
            }
          />
        )}
      />
    </Screen>
  );
}
