import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Column, Row } from '../../ui/layout.tsx';
import { spacing } from '../../ui/theme.ts';
import { FormTextField } from '../shared/FormTextField.tsx';

interface CoordinateFieldsProps<TValues extends FieldValues, TOutput> {
  readonly control: Control<TValues, unknown, TOutput>;
  readonly fields: readonly { readonly name: FieldPath<TValues>; readonly label: string }[];
}

export function CoordinateFields<TValues extends FieldValues, TOutput>({
  control,
  fields,
}: CoordinateFieldsProps<TValues, TOutput>): ReactElement {
  return (
    <Row align="flex-start" gap={spacing.card}>
      {fields.map(({ name, label }) => (
        <Column key={name} fills>
          <FormTextField control={control} name={name} label={label} inputMode="numeric" selectTextOnFocus />
        </Column>
      ))}
    </Row>
  );
}
