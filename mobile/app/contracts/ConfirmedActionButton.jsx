import { useTranslation } from 'react-i18next';

import OnlineButton from '../../components/OnlineButton';
import { useConfirm } from '../../context/OverlayContext';
import { formatMoney } from '../../utils/money';
import { getFirstName } from '../../utils/names';
import { useContractAction } from './queries';
import { isOfferOpen } from './terms';

const DESTRUCTIVE_ACTIONS = ['decline', 'withdraw', 'cancel'];

/**
 * Explains what `action` does, and sends it once the user confirms.
 *
 * @param {object} props Other props go to `OnlineButton`.
 * @param {import('../../services/api/schema').ContractDetail} props.contract
 * @param {'decline'|'withdraw'|'cancel'|'submit'|'confirm'} props.action
 */
export default function ConfirmedActionButton({ contract, action, ...buttonProps }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const mutation = useContractAction(contract.id);

  async function handlePress() {
    const values = {
      context: `${contract.state}_${contract.viewerRole}`,
      name: getFirstName(contract.otherParty.name),
      amount: formatMoney(contract.amountMinor, contract.currency),
      payout: formatMoney(contract.payoutMinor, contract.currency),
    };
    const isConfirmed = await confirm({
      title: t(`contracts.confirmations.${action}.title`, values),
      message: t(`contracts.confirmations.${action}.message`, values),
      confirmLabel: t(`contracts.confirmations.${action}.confirm`, values),
      cancelLabel: t('contracts.confirmations.goBack'),
      destructive: DESTRUCTIVE_ACTIONS.includes(action),
    });
    if (isConfirmed)
      mutation.mutate({ action, body: isOfferOpen(contract) ? { version: contract.version } : undefined });
  }

  return (
    <OnlineButton
      label={t(`contracts.actions.${action}`)}
      loading={mutation.isPending}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
