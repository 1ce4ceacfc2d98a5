import { createUserStore } from './createUserStore';

/**
 * @typedef {object} PendingChange
 * @property {{channel: string, recipient: string, resendAt: string}} receipt Where the awaited code was sent.
 * @property {{channel: string, recipient: string, code: string}} [verifiedAddress] The new address, once its code was accepted.
 */

/** The `PendingChange` of each channel. It survives a restart while the user reads the code in another app. */
export const useAddressChangeStore = createUserStore('addressChange', () => ({ email: null, phone: null }));

export function setPendingChange(channel, pendingChange) {
  useAddressChangeStore.setState({ [channel]: pendingChange });
}
