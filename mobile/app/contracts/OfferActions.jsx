import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ButtonRow from '../../components/ButtonRow';
import OnlineButton from '../../components/OnlineButton';
import ConfirmedActionButton from './ConfirmedActionButton';
import { useAcceptOffer } from './useAcceptOffer';

/**
 * The buttons of an open offer.
 *
 * @param {{contract: import('../../services/api/schema').ContractDetail, size?: 'regular'|'small'}} props
 */
export default function OfferActions({ contract, size }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const acceptOffer = useAcceptOffer(contract);
  const isAllowed = (action) => contract.allowedActions.includes(action);
  const sharedProps = { size, offlineMessage: t('contracts.offer.offline') };

  return (
    <ButtonRow>
      {isAllowed('accept') ? (
        <OnlineButton
          label={t('contracts.actions.accept')}
          loading={acceptOffer.isPending}
          onPress={() => acceptOffer.mutate()}
          {...sharedProps}
        />
      ) : null}
      {isAllowed('counter') ? (
        <OnlineButton
          variant="secondary"
          label={t('contracts.actions.counter')}
          onPress={() => navigation.navigate('OfferComposer', { counterContractId: contract.id })}
          {...sharedProps}
        />
      ) : null}
      {isAllowed('decline') ? (
        <ConfirmedActionButton variant="destructive" contract={contract} action="decline" {...sharedProps} />
      ) : null}
      {isAllowed('withdraw') ? (
        <ConfirmedActionButton variant="outline" contract={contract} action="withdraw" {...sharedProps} />
      ) : null}
    </ButtonRow>
  );
}
