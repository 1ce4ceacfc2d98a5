import { createUserStore } from './createUserStore';

/**
 * The sign-in in progress. It is persisted, because the system can kill the app while the user reads the code.
 * `receipt` is the response of `POST /auth/codes`, or null when no code is awaited.
 */
export const useSignInStore = createUserStore('signIn', () => ({
  channel: 'email',
  recipient: '',
  receipt: null,
}));

export function recordSentCode(channel, receipt) {
  useSignInStore.setState({ channel, recipient: receipt.recipient, receipt });
}

/** Keeps the recipient, so that a typo can be corrected. */
export function cancelCodeEntry() {
  useSignInStore.setState({ receipt: null });
}

export function resetSignIn() {
  useSignInStore.setState(useSignInStore.getInitialState());
}
