import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { getDeviceTimeZone } from '../../../utils/getDeviceTimeZone';
import { useContractAction, useProposeOffer } from '../queries';
import { buildOfferBody } from './offerForm';

/**
 * Returns `sendOffer(values)`, and the `scope` fields that a quote needs besides the form's values.
 *
 * @param {object} options
 * @param {import('./offerForm').OfferKind} options.kind
 * @param {string} options.recipientId
 * @param {import('../../../services/api/schema').ContractDetail} [options.contract]
 */
export function useSendOffer({ kind, recipientId, contract }) {
  const proposeOffer = useProposeOffer();
  const contractAction = useContractAction(contract?.id, { showErrorToast: false });
  // One id per form, so that a double tap or a retry after a timeout creates one contract.
  const [clientId] = useState(() => randomUUID());
  // The version that the form was prefilled from, even if the contract is refetched.
  const [version] = useState(contract?.version);

  const scope = {
    recipientId,
    timeZone: getDeviceTimeZone(),
    contractId: kind === 'counter' ? contract.id : undefined,
    previousContractId: kind === 'renew' ? contract.id : undefined,
  };

  function sendOffer(values) {
    const body = buildOfferBody(values);
    if (kind === 'counter')
      return contractAction.mutateAsync({ action: 'counter', body: { ...body, version } });
    return proposeOffer.mutateAsync({ ...body, ...scope, clientId });
  }

  return { scope, sendOffer };
}
