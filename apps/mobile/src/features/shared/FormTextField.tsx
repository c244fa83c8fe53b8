import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { getValidationMessage } from '../../i18n/messages.ts';
import { TextField, type TextFieldProps } from '../../ui/TextField.tsx';

export interface FormFieldProps<TValues extends FieldValues, TOutput> {
  readonly control: Control<TValues, unknown, TOutput>;
  readonly name: FieldPath<TValues>;
}

/** A `TextField` bound to react-hook-form. The form's valibot schema supplies its error. */
export function FormTextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  ...textFieldProps
}: FormFieldProps<TValues, TOutput> & TextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const error = fieldState.error && getValidationMessage(fieldState.error.message ?? '');
  return (
    <TextField ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error} {...textFieldProps} />
  );
}
