import Button from '../../components/Button';
import Field from '../../components/Field';
import { getErrorMessage } from '../../services/errors';

/** One sign-in step: a single field whose value is passed to `mutation`. */
export default function SignInForm({ title, message, fieldProps, submitLabel, mutation, children }) {
  function handleSubmit(event) {
    event.preventDefault();
    mutation.mutate(new FormData(event.target).get(fieldProps.name));
  }

  return (
    <form onSubmit={handleSubmit} className="flex flex-col gap-4">
      <div>
        <h1 className="text-2xl font-bold tracking-tight">{title}</h1>
        <p className="mt-1 text-secondary wrap-anywhere">{message}</p>
      </div>
      <Field required autoFocus error={mutation.error && getErrorMessage(mutation.error)} {...fieldProps} />
      <Button type="submit" isLoading={mutation.isPending}>
        {submitLabel}
      </Button>
      {children}
    </form>
  );
}
