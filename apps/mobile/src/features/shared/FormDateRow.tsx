import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { getLocalDate } from '../../i18n/formatTime.ts';
import { getValidationMessage } from '../../i18n/messages.ts';
import { DateTimeRow } from './DateTimeRow.tsx';
import { ErrorBanner } from './ErrorBanner.tsx';
import type { FormFieldProps } from './FormTextField.tsx';

const DATE_MODES = ['date'] as const;

/** The system's date picker, bound to a react-hook-form field that holds a `CalendarDate`. */
export function FormDateRow<TValues extends FieldValues, TOutput>({
  control,
  name,
  ...rowProps
}: FormFieldProps<TValues, TOutput> & { readonly label: string; readonly detail?: string }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  // The picker works in the device's time zone, where noon exists on every date.
  const localNoon = new Date(`${field.value}T12:00`).toISOString();
  return (
    <>
      <DateTimeRow
        {...rowProps}
        modes={DATE_MODES}
        value={localNoon}
        onChange={(timestamp) => field.onChange(getLocalDate(timestamp))}
      />
      <ErrorBanner message={fieldState.error && getValidationMessage(fieldState.error.message ?? '')} />
    </>
  );
}
