import { useMutation, useQueryClient } from '@tanstack/react-query';

import { updateSignInAddress } from '../../services/api/account';
import { requestSignInCode } from '../../services/api/auth';
import { setPendingChange } from '../../stores/addressChange';
import { getPrimaryAddress } from '../auth/channels';
import { CURRENT_USER_KEY, useCurrentUser } from '../auth/queries';

async function sendAddressCode(channel, destination, verifiedAddress) {
  const receipt = await requestSignInCode(destination);
  setPendingChange(channel, { receipt: { ...destination, ...receipt }, verifiedAddress });
}

/** The mutation takes the `{channel, recipient}` that receives the next code for a change of `channel`. */
export function useSendAddressCode(channel, verifiedAddress) {
  return useMutation({
    mutationFn: (destination) => sendAddressCode(channel, destination, verifiedAddress),
    meta: { showErrorToast: false },
  });
}

/**
 * The mutation takes the code that `pendingChange` awaits. It saves the new address and calls `onSaved`, or
 * sends a second code to the primary address if the server requires one.
 */
export function useVerifyAddressCode(channel, { receipt, verifiedAddress }, onSaved) {
  const queryClient = useQueryClient();
  const user = useCurrentUser();

  async function submitCode(code) {
    const address = verifiedAddress
      ? { ...verifiedAddress, currentCode: code }
      : { channel, recipient: receipt.recipient, code };
    try {
      await updateSignInAddress(address);
    } catch (error) {
      if (error.code !== 'current_code_required') throw error;
      await sendAddressCode(channel, getPrimaryAddress(user), address);
      return;
    }
    await queryClient.invalidateQueries({ queryKey: CURRENT_USER_KEY });
    onSaved();
  }

  return useMutation({ mutationFn: submitCode, meta: { showErrorToast: false } });
}
