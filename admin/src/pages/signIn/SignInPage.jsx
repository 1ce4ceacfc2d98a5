import { useState } from 'react';
import SignedOutLayout from '../../components/SignedOutLayout';
import CodeForm from './CodeForm';
import EmailForm from './EmailForm';

export default function SignInPage() {
  const [recipient, setRecipient] = useState(null);
  return (
    <SignedOutLayout title="Sign in">
      {recipient ? (
        <CodeForm email={recipient} onChangeEmail={() => setRecipient(null)} />
      ) : (
        <EmailForm onCodeSent={setRecipient} />
      )}
    </SignedOutLayout>
  );
}
