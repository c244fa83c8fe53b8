import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChoiceChips } from '../../ui/choices.tsx';
import { Field } from '../../ui/TextField.tsx';
import type { FormFieldProps } from './FormTextField.tsx';

interface ChoiceFieldProps {
  readonly label: string;
  readonly hint?: string;
  readonly options: readonly { readonly value: string | number | null; readonly label: string }[];
}

/** Labelled `ChoiceChips` bound to a react-hook-form field. */
export function FormChoiceChips<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  hint,
  options,
}: FormFieldProps<TValues, TOutput> & ChoiceFieldProps): ReactElement {
  const { field } = useController({ control, name });
  return (
    <Field label={label} hint={hint}>
      <ChoiceChips label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
