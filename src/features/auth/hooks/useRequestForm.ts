import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { useZodForm } from '../../../shared/forms';
import { getErrorMessage } from '../../../shared/i18n';
import type { auth } from '../../../shared/i18n/locales/en/auth';
import { hasErrorCode } from '../../../shared/infrastructure';
import { useAction } from '../../../shared/ui';

interface RequestFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<Input>;
  sendRequest(values: NoInfer<Output>): Promise<void>;
  /** The server's errors that concern one field. Any other failure becomes errorMessage. */
  fieldErrors?: {
    code: keyof typeof auth.errors;
    name: FieldPath<NoInfer<Input>>;
  }[];
}

/** A form that submits to the server, and shows a failure while keeping the input. */
export function useRequestForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  sendRequest,
  fieldErrors = [],
}: RequestFormOptions<Input, Output>) {
  const { t } = useTranslation();
  const { runAction, isRunning } = useAction();
  const form = useZodForm(schema, defaultValues);

  function showError(error: unknown) {
    const field = fieldErrors.find(({ code }) => hasErrorCode(error, code));
    if (field) {
      const message = t(`auth.errors.${field.code}`);
      form.setError(field.name, { message }, { shouldFocus: true });
    } else {
      // The keyboard would cover the message.
      Keyboard.dismiss();
      form.setError('root', { message: getErrorMessage(t, error) });
    }
  }

  return {
    form,
    isSubmitting: isRunning,
    errorMessage: form.formState.errors.root?.message,
    submitForm: () =>
      runAction(
        form.handleSubmit(values => sendRequest(values).catch(showError)),
      ),
  };
}
