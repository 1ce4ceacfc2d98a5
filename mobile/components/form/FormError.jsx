import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Note from '../Note';
import { useErrorAnnouncement } from './useErrorAnnouncement';

/**
 * The error of a failed save that belongs to no field.
 *
 * @param {object} props
 * @param {import('react-hook-form').Control} props.control
 * @param {boolean} [props.summary] Also points to field errors, for a form that is longer than the screen.
 */
export default function FormError({ control, summary = false }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const hasFieldErrors = Object.keys(errors).some((name) => name !== 'root');
  const message = errors.root?.server?.message ?? (summary && hasFieldErrors ? t('form.checkFields') : null);
  useErrorAnnouncement(message);
  if (!message) return null;

  return (
    <Note accessible role="alert" aria-live="polite" tone="danger" icon="alert-circle">
      {message}
    </Note>
  );
}
