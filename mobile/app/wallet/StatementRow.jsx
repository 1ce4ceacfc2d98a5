import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionSheet from '../../components/ActionSheet';
import ListRow from '../../components/ListRow';
import { getServerNow } from '../../services/serverClock';
import { formatDateRange } from '../../utils/dates';
import { useOnlineAction } from '../../utils/useOnlineAction';
import { useShareStatement } from './queries';
import { listStatementPeriods } from './statementPeriods';

/** Asks for a period, then shares its statement as a PDF. */
export default function StatementRow() {
  const { t } = useTranslation();
  const shareStatement = useShareStatement();
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useOnlineAction(() => setIsOpen(true));
  const actions = listStatementPeriods(getServerNow()).map((period) => ({
    label: t(`wallet.statement.${period.name}`),
    description: formatDateRange(period.startDate, period.endDate),
    icon: 'calendar-outline',
    onPress: () => shareStatement.mutate(period),
  }));

  return (
    <>
      <ListRow
        chevron
        icon="document-text-outline"
        title={t('wallet.statement.title')}
        subtitle={t(shareStatement.isPending ? 'wallet.statement.preparing' : 'wallet.statement.subtitle')}
        disabled={shareStatement.isPending}
        onPress={openSheet}
      />
      <ActionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('wallet.statement.periodTitle')}
        actions={actions}
      />
    </>
  );
}
