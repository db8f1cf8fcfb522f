import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from '../ui';

export interface FormTextFieldProps<
  Input extends FieldValues,
  Output,
> extends TextFieldProps {
  form: UseFormReturn<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  /** The field that the return key moves to. */
  nextName?: FieldPathByValue<Input, string>;
}

export function FormTextField<Input extends FieldValues, Output>({
  form,
  name,
  nextName,
  warning,
  ...props
}: FormTextFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      warning={fieldState.isDirty ? undefined : warning}
      {...(nextName && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      })}
      {...props}
    />
  );
}
