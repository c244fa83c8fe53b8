import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { getValidationMessage } from '../../i18n/messages.ts';
import { DateRow } from './DateRow.tsx';
import { ErrorBanner } from './ErrorBanner.tsx';
import type { FormFieldProps } from './FormTextField.tsx';

/** The system's date picker, bound to a react-hook-form field that holds a `CalendarDate`. */
export function FormDateRow<TValues extends FieldValues, TOutput>({
  control,
  name,
  ...rowProps
}: FormFieldProps<TValues, TOutput> & { readonly label: string; readonly detail?: string }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <>
      <DateRow {...rowProps} date={field.value} onChange={field.onChange} />
      <ErrorBanner message={fieldState.error && getValidationMessage(fieldState.error.message ?? '')} />
    </>
  );
}
