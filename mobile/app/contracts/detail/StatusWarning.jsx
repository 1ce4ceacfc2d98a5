import { useTranslation } from 'react-i18next';

import Note from '../../../components/Note';
import { formatDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { getLatestTransfer } from './status';

function getWarningKey(contract) {
  if (contract.state === 'submitted' && contract.submittedEarly) return 'submittedEarly';
  const hasClosedHold = contract.state === 'cancelled' && getLatestTransfer(contract)?.kind === 'hold';
  return hasClosedHold && contract.viewerRole === 'employer' ? 'paymentClosed' : null;
}

/** @param {{contract: import('../../../services/api/schema').ContractDetail}} props */
export default function StatusWarning({ contract }) {
  const { t } = useTranslation();
  const warningKey = getWarningKey(contract);
  if (!warningKey) return null;

  return (
    <Note tone="warning" icon="alert-circle">
      {t(`contracts.detail.${warningKey}`, {
        endDate: formatDate(contract.endDate),
        amount: formatMoney(contract.amountMinor, contract.currency),
      })}
    </Note>
  );
}
