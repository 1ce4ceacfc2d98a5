import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/OverlayContext';
import { fetchQuote } from '../../services/api/contracts';
import { formatMoney } from '../../utils/money';
import { getFirstName } from '../../utils/names';
import { invalidateContract, useContractAction } from './queries';
import { formatOverlap, getLatestOffer } from './terms';

/**
 * Returns a mutation that warns about an overlapping booking, accepts the latest offer, and then asks crew
 * who have no payout account to add one.
 *
 * @param {import('../../services/api/schema').ContractDetail} contract
 */
export function useAcceptOffer(contract) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const contractAction = useContractAction(contract.id, { showErrorToast: false });
  const { otherParty, viewerRole } = contract;

  async function confirmOverlap() {
    const scope = { contractId: contract.id, recipientId: otherParty.id };
    const { overlap } = await fetchQuote({ ...getLatestOffer(contract), ...scope });
    if (!overlap) return true;
    return confirm({
      title: t('contracts.overlap.title'),
      message: formatOverlap(overlap, { viewerRole, name: getFirstName(otherParty.name) }),
      confirmLabel: t('contracts.overlap.acceptAnyway'),
      cancelLabel: t('contracts.confirmations.goBack'),
    });
  }

  async function promptForPayoutAccount() {
    const isConfirmed = await confirm({
      title: t('contracts.payoutPrompt.title'),
      message: t('contracts.payoutPrompt.message', {
        payout: formatMoney(contract.payoutMinor, contract.currency),
      }),
      confirmLabel: t('contracts.payoutPrompt.add'),
      cancelLabel: t('contracts.payoutPrompt.later'),
    });
    if (isConfirmed) navigation.navigate('PayoutAccount');
  }

  async function acceptOffer() {
    if (!(await confirmOverlap())) return;
    await contractAction.mutateAsync({ action: 'accept', body: { version: contract.version } });
    if (contract.needsPayoutAccount) await promptForPayoutAccount();
  }

  return useMutation({
    mutationFn: acceptOffer,
    onError: () => invalidateContract(queryClient, contract.id),
  });
}
