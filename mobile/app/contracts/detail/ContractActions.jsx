import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import OnlineButton from '../../../components/OnlineButton';
import Text from '../../../components/Text';
import { formatMoney } from '../../../utils/money';
import ConfirmedActionButton from '../ConfirmedActionButton';
import DisputeSheet from './DisputeSheet';
import FundSheet from './FundSheet';
import ReplacementButton from './ReplacementButton';

/**
 * The footer of a contract whose negotiation is over.
 *
 * @param {{contract: import('../../../services/api/schema').ContractDetail, actions: string[]}} props
 */
export default function ContractActions({ contract, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const opensFundSheet = useRoute().params.action === 'fund' && actions.includes('fund');
  const [sheetAction, setSheetAction] = useState(opensFundSheet ? 'fund' : null);
  const closeSheet = () => setSheetAction(null);
  const canOnlyDispute = actions.length === 1 && actions[0] === 'dispute';

  function renderSheetButton(action, buttonProps) {
    if (!actions.includes(action)) return null;
    return (
      <OnlineButton
        label={t(`contracts.actions.${action}`)}
        onPress={() => setSheetAction(action)}
        {...buttonProps}
      />
    );
  }

  function renderConfirmedButton(action, buttonProps) {
    if (!actions.includes(action)) return null;
    return <ConfirmedActionButton contract={contract} action={action} {...buttonProps} />;
  }

  return (
    <>
      {canOnlyDispute && contract.viewerRole === 'employer' ? (
        <Text variant="meta" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
          {t('contracts.detail.refundHint', {
            context: contract.state,
            amount: formatMoney(contract.amountMinor, contract.currency),
          })}
        </Text>
      ) : null}
      <ButtonRow>
        {renderSheetButton('dispute', { variant: 'destructive', icon: 'flag-outline' })}
        {renderConfirmedButton('cancel', { variant: 'outline' })}
        {renderSheetButton('fund', {
          icon: 'lock-closed-outline',
          offlineMessage: t('contracts.fund.offline'),
        })}
        {renderConfirmedButton('submit')}
        {renderConfirmedButton('confirm')}
        {renderSheetButton('reply')}
        {actions.includes('editPayoutAccount') ? (
          <Button
            icon="business-outline"
            label={t(
              contract.needsPayoutAccount ? 'contracts.payoutPrompt.add' : 'contracts.payoutPrompt.check',
            )}
            onPress={() => navigation.navigate('PayoutAccount')}
          />
        ) : null}
        {actions.includes('replace') ? <ReplacementButton contract={contract} /> : null}
        {actions.includes('rehire') ? (
          <OnlineButton
            variant="secondary"
            icon="document-text-outline"
            label={t('contracts.actions.rehire', { context: `${contract.state}_${contract.viewerRole}` })}
            offlineMessage={t('contracts.offer.offline')}
            onPress={() => navigation.navigate('OfferComposer', { rehireContractId: contract.id })}
          />
        ) : null}
      </ButtonRow>
      {sheetAction === 'fund' ? <FundSheet contract={contract} onClose={closeSheet} /> : null}
      {sheetAction === 'dispute' || sheetAction === 'reply' ? (
        <DisputeSheet contract={contract} isReply={contract.state === 'disputed'} onClose={closeSheet} />
      ) : null}
    </>
  );
}
