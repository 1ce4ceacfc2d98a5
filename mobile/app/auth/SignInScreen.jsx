import { isAfter, parseISO } from 'date-fns';
import { useState } from 'react';

import { getServerNow } from '../../services/serverClock';
import { useSignInStore } from '../../stores/signIn';
import CodeEntryScreen from './CodeEntryScreen';
import WelcomeScreen from './WelcomeScreen';

/** Shows the code entry while a code is awaited, unless that code expired before the app started. */
export default function SignInScreen() {
  const receipt = useSignInStore((state) => state.receipt);
  const [expiredReceipt] = useState(() =>
    receipt && isAfter(getServerNow(), parseISO(receipt.expiresAt)) ? receipt : null,
  );
  return receipt && receipt !== expiredReceipt ? <CodeEntryScreen receipt={receipt} /> : <WelcomeScreen />;
}
