import { isBefore, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';

import Note from '../../../components/Note';
import OnlineButton from '../../../components/OnlineButton';
import Sheet from '../../../components/Sheet';
import { usePaymentSpinner } from '../../../context/OverlayContext';
import { formatMoney } from '../../../utils/money';
import { getFirstName } from '../../../utils/names';
import { useNow } from '../../../utils/useNow';
import PriceBreakdown from '../PriceBreakdown';
import { useContractAction } from '../queries';
import { getLatestOffer } from '../terms';
import { formatDeadline } from './formatDeadline';

/**
 * Shows the fee breakdown before the employer pays.
 *
 * @param {{contract: import('../../../services/api/schema').ContractDetail, onClose: () => void}} props
 */
export default function FundSheet({ contract, onClose }) {
  const { t } = useTranslation();
  const mutation = useContractAction(contract.id);
  const name = getFirstName(contract.otherParty.name);
  const isCancellable = isBefore(useNow(), parseISO(contract.employerCancelDeadlineAt));
  usePaymentSpinner(mutation.isPending, t('contracts.fund.pending'));

  const payButton = (
    <OnlineButton
      icon="lock-closed-outline"
      label={t('contracts.fund.pay', {
        amount: formatMoney(contract.amountMinor, contract.currency, { exact: true }),
      })}
      offlineMessage={t('contracts.fund.offline')}
      loading={mutation.isPending}
      onPress={() => mutation.mutate({ action: 'fund' }, { onSettled: onClose })}
    />
  );

  return (
    <Sheet visible title={t('contracts.actions.fund')} onClose={onClose} footer={payButton}>
      <PriceBreakdown terms={getLatestOffer(contract)} viewerRole="employer" name={name} />
      <Note icon="shield-checkmark">
        {t('contracts.fund.explanation', {
          context: isCancellable ? 'cancellable' : 'imminent',
          name,
          deadline: formatDeadline(contract.employerCancelDeadlineAt),
        })}
      </Note>
    </Sheet>
  );
}
