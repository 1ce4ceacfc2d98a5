import { useMutation } from '@tanstack/react-query';
import { requestSignInCode } from '../../services/auth';
import SignInForm from './SignInForm';

export default function EmailForm({ onCodeSent }) {
  const mutation = useMutation({
    mutationFn: requestSignInCode,
    onSuccess: ({ recipient }) => onCodeSent(recipient),
  });
  return (
    <SignInForm
      title="Sign in"
      message="We will email you a six-digit code."
      fieldProps={{ label: 'Staff email', name: 'email', type: 'email', autoComplete: 'email' }}
      submitLabel="Send code"
      mutation={mutation}
    />
  );
}
