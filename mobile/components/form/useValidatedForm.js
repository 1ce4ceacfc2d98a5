import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

/**
 * `useForm` with a yup schema. A field is validated on submit, and from then on at every change.
 *
 * @param {import('yup').ObjectSchema} schema
 * @param {Record<string, unknown>} defaultValues
 * @param {import('react-hook-form').UseFormProps} [options]
 */
export function useValidatedForm(schema, defaultValues, options) {
  return useForm({ resolver: yupResolver(schema), defaultValues, ...options });
}
