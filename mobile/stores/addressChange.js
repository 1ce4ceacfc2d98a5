import { createUserStore } from './createUserStore';

/** The receipt of the code that is awaited on each channel. It survives a restart while the user reads it. */
export const useAddressChangeStore = createUserStore('addressChange', () => ({ email: null, phone: null }));

export function setPendingReceipt(channel, receipt) {
  useAddressChangeStore.setState({ [channel]: receipt });
}
