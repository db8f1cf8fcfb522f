import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Returns the values whose input the user changed, so a save leaves other devices' edits intact. */
export function pickEditedFields<
  Input extends FieldValues,
  Output extends object,
>(
  form: UseFormReturn<Input, unknown, Output>,
  values: Output,
): Partial<Output> {
  const inputs = form.getValues();
  const initialInputs: FieldValues = form.formState.defaultValues ?? {};
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name]) =>
        JSON.stringify(inputs[name]) !== JSON.stringify(initialInputs[name]),
    ),
  ) as Partial<Output>;
}
