import { useMutation } from '@tanstack/react-query';
import Constants from 'expo-constants';

import { MAX_SHORT_TEXT_LENGTH } from '../../config/limits';
import { createSession, requestSignInCode } from '../../services/api/auth';
import { startSession } from '../../stores/session';
import { recordSentCode, resetSignIn } from '../../stores/signIn';

export function useSendCode() {
  return useMutation({
    mutationFn: requestSignInCode,
    onSuccess: (receipt, { channel }) => recordSentCode(channel, receipt),
    meta: { showErrorToast: false },
  });
}

/** The mutation takes the code that was sent to `recipient`. */
export function useVerifyCode({ channel, recipient }) {
  return useMutation({
    mutationFn: (code) =>
      createSession({
        channel,
        recipient,
        code,
        deviceName: Constants.deviceName?.slice(0, MAX_SHORT_TEXT_LENGTH),
      }),
    onSuccess(session) {
      startSession(session);
      resetSignIn();
    },
    meta: { showErrorToast: false },
  });
}
