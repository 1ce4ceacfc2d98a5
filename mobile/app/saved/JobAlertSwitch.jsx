import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Switch from '../../components/Switch';
import { buildSearchParams } from '../search/filters';
import { useOriginName } from '../search/useSearch';
import { createAlertFilters, findAlert } from './alertFilters';
import { useCreateJobAlert, useDeleteJobAlert, useJobAlerts } from './queries';

/**
 * Turns the alert for a job search on and off.
 *
 * @param {{search: Pick<import('../search/useSearch').Search, 'filters' | 'text' | 'updateFilters'>}} props
 */
export default function JobAlertSwitch({ search: { filters, text, updateFilters } }) {
  const { t } = useTranslation();
  const createAlert = useCreateJobAlert();
  const deleteAlert = useDeleteJobAlert();
  const searchParams = buildSearchParams(filters, text);
  const alert = findAlert(useJobAlerts().data?.items ?? [], searchParams, useOriginName(filters.origin));
  const label = t('saved.alerts.toggle');

  /** The server replaces device coordinates with a port or a rounded point, and the search follows. */
  function applyAlertOrigin(newAlert) {
    if (filters.origin && filters.radiusKm) updateFilters({ origin: createAlertFilters(newAlert).origin });
  }

  function toggleAlert() {
    if (alert) deleteAlert.mutate(alert.id);
    else createAlert.mutate(searchParams, { onSuccess: applyAlertOrigin });
  }

  return (
    <Card divided>
      <ListRow
        icon={alert ? 'notifications' : 'notifications-outline'}
        title={label}
        subtitle={t('saved.alerts.hint')}
        action={
          <Switch
            label={label}
            value={Boolean(alert)}
            disabled={createAlert.isPending || deleteAlert.isPending}
            onValueChange={toggleAlert}
          />
        }
      />
    </Card>
  );
}
