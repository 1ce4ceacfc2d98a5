import { useState } from 'react';
import Brand from '../../components/Brand';
import Waves from '../../components/Waves';
import CodeForm from './CodeForm';
import EmailForm from './EmailForm';

export default function SignInPage() {
  const [recipient, setRecipient] = useState(null);
  return (
    <main className="relative isolate flex min-h-dvh flex-col items-center justify-center gap-6 bg-navy p-6">
      <title>Sign in · Fairlead staff admin</title>
      <Brand />
      <div className="w-full max-w-100 rounded-3xl bg-surface-raised p-8 shadow-floating">
        {recipient ? (
          <CodeForm email={recipient} onChangeEmail={() => setRecipient(null)} />
        ) : (
          <EmailForm onCodeSent={setRecipient} />
        )}
      </div>
      <Waves className="h-2/5" />
    </main>
  );
}
