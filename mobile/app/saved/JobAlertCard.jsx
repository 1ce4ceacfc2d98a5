import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import MetaItem from '../../components/MetaItem';
import Pill from '../../components/Pill';
import PillRow from '../../components/PillRow';
import Text from '../../components/Text';
import { useConfirm } from '../../context/OverlayContext';
import { updateFilters } from '../../stores/filters';
import { getToday } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { useCatalog } from '../catalog/queries';
import { useActiveFilterChips } from '../search/useActiveFilterChips';
import { createAlertFilters } from './alertFilters';
import { useDeleteJobAlert } from './queries';

/** @param {{alert: import('./alertFilters').JobAlert}} props */
export default function JobAlertCard({ alert }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { getRoleLabel } = useCatalog();
  const deleteAlert = useDeleteJobAlert();
  const text = alert.filters.q;
  const filters = createAlertFilters(alert);
  const chips = useActiveFilterChips({ ...filters, roles: [] });
  const distanceChip = chips.find(({ sectionName }) => sectionName === 'distance');
  const otherChips = chips.filter((chip) => chip !== distanceChip);
  const isExpired = filters.dates !== null && filters.dates.end < getToday();
  const title =
    joinDetails(text && t('saved.alerts.text', { text }), ...filters.roles.map(getRoleLabel)) ||
    t('saved.alerts.allJobs');

  function openSearch() {
    updateFilters('jobs', filters);
    navigation.popTo('Tabs', { screen: 'Jobs', params: { alertText: text } });
  }

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: t('saved.alerts.deleteTitle'),
      message: t('saved.alerts.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteAlert.mutate(alert.id);
  }

  const details = (
    <View style={styles.details}>
      <MetaItem icon="location-outline" label={distanceChip?.label ?? t('search.distance.anywhere')} />
      {otherChips.length > 0 ? (
        <PillRow>
          {otherChips.map(({ label }) => (
            <Pill key={label} label={label} />
          ))}
          {isExpired ? <Pill tone="warning" label={t('saved.alerts.expired')} /> : null}
        </PillRow>
      ) : null}
    </View>
  );

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="notifications-outline" tone={isExpired ? 'neutral' : 'primary'} />}
        title={<Text variant="headline">{title}</Text>}
        subtitle={details}
        onPress={openSearch}
        action={
          <IconButton
            icon="trash-outline"
            color="textSecondary"
            label={t('saved.alerts.delete', { title })}
            disabled={deleteAlert.isPending}
            onPress={handleDelete}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 4, paddingRight: 6 },
  details: { gap: 8, paddingTop: 2 },
});
