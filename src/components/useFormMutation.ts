import { useMutation } from '@tanstack/react-query';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { i18n } from '../i18n';
import { ApiError } from '../services/api/errors';
import type { Schemas } from '../services/api/types';

interface FormMutation {
  /** Validates the form, then sends its values. It does nothing while a request is pending. */
  submitForm: () => void;
  isPending: boolean;
  /** The last failure, unless it belongs to a field and is shown there. */
  error: Error | null;
}

/** Connects a form to the request that saves it, and shows the server's field errors inline. */
export function useFormMutation<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  saveValues: (values: Output) => Promise<void>,
): FormMutation {
  function selectFieldErrors(error: Error | null): Schemas['FieldError'][] {
    const fieldErrors = error instanceof ApiError ? (error.fieldErrors ?? []) : [];
    return fieldErrors.filter(({ field }) => field in form.getValues());
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: saveValues,
    onError(failure) {
      for (const { field, code } of selectFieldErrors(failure)) {
        const message = i18n.t(code, { ns: 'errors' });
        form.setError(field as Path<Values>, { message }, { shouldFocus: true });
      }
    },
  });

  const validateAndSave = form.handleSubmit((values) => {
    Keyboard.dismiss();
    mutate(values);
  });

  return {
    submitForm: () => {
      if (!isPending) void validateAndSave();
    },
    isPending,
    error: selectFieldErrors(error).length > 0 ? null : error,
  };
}
