import { useMutation } from '@tanstack/react-query';
import toast from 'react-hot-toast';
import Button from '../../components/Button';
import { createSession, requestSignInCode } from '../../services/auth';
import { getErrorMessage } from '../../services/errors';
import { startSession } from '../../services/session';
import SignInForm from './SignInForm';

export default function CodeForm({ email, onChangeEmail }) {
  const signInMutation = useMutation({
    mutationFn: (code) => createSession({ email, code: code.replaceAll(/\D/g, '') }),
    onSuccess: ({ token }) => startSession(token),
  });
  const resendMutation = useMutation({
    mutationFn: () => requestSignInCode(email),
    onSuccess: () => toast.success('New code sent'),
    onError: (error) => toast.error(getErrorMessage(error)),
  });

  return (
    <SignInForm
      title="Enter your code"
      message={`We sent it to ${email}.`}
      fieldProps={{
        label: 'Six-digit code',
        name: 'code',
        inputMode: 'numeric',
        autoComplete: 'one-time-code',
      }}
      submitLabel="Sign in"
      mutation={signInMutation}
    >
      <div className="grid grid-cols-2 gap-2">
        <Button
          variant="secondary"
          isLoading={resendMutation.isPending}
          onClick={() => resendMutation.mutate()}
        >
          Resend code
        </Button>
        <Button variant="secondary" onClick={onChangeEmail}>
          Change email
        </Button>
      </div>
    </SignInForm>
  );
}
