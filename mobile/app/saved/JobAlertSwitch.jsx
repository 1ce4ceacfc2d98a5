import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Switch from '../../components/Switch';
import Text from '../../components/Text';
import { buildSearchParams } from '../search/filters';
import { useOriginName } from '../search/useSearch';
import { createAlertFilters, findAlert } from './alertFilters';
import { useCreateJobAlert, useDeleteJobAlert, useJobAlerts } from './queries';

/**
 * Turns the alert for the current job search on and off.
 *
 * @param {object} props
 * @param {import('../search/useSearch').Search} props.search
 * @param {boolean} [props.prominent] Draws a card with an explanation, for a search without results.
 */
export default function JobAlertSwitch({ search: { filters, text, updateFilters }, prominent = false }) {
  const { t } = useTranslation();
  const createAlert = useCreateJobAlert();
  const deleteAlert = useDeleteJobAlert();
  const searchParams = buildSearchParams(filters, text);
  const alert = findAlert(useJobAlerts().data?.items ?? [], searchParams, useOriginName(filters.origin));
  const label = t('saved.alerts.toggle');
  const icon = alert ? 'notifications' : 'notifications-outline';

  /** The server replaces device coordinates with a port or a rounded point, and the search follows. */
  function adoptOrigin(newAlert) {
    if (filters.origin && filters.radiusKm) updateFilters({ origin: createAlertFilters(newAlert).origin });
  }

  function toggleAlert() {
    if (alert) deleteAlert.mutate(alert.id);
    else createAlert.mutate(searchParams, { onSuccess: adoptOrigin });
  }

  const alertSwitch = (
    <Switch
      label={label}
      value={Boolean(alert)}
      disabled={createAlert.isPending || deleteAlert.isPending}
      onValueChange={toggleAlert}
    />
  );

  return prominent ? (
    <Card divided>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={label}
        subtitle={t('saved.alerts.hint')}
        action={alertSwitch}
      />
    </Card>
  ) : (
    <View style={styles.row}>
      <Icon name={icon} size={18} color="primaryText" />
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      {alertSwitch}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, marginVertical: -8 },
  label: { flex: 1 },
});
