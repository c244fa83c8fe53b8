import { AllianceDetailsSchema, ServerNumberSchema } from '@alliance/core/alliance/profile';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import * as v from 'valibot';
import { getValidationMessage } from '../../i18n/messages.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { spacing } from '../../ui/theme.ts';
import { NAME_INPUT_PROPS } from '../members/nameInputProps.ts';
import { FormTextField } from '../shared/FormTextField.tsx';
import { TimeZoneField } from '../shared/TimeZoneField.tsx';

/** The alliance's details as typed: the server number is text, with the game's `#` allowed. */
export const AllianceDetailsFormSchema = v.object({
  ...AllianceDetailsSchema.entries,
  server: v.pipe(
    v.string(),
    v.trim(),
    v.regex(/^#?\d+$/, 'serverFormat'),
    v.transform((text) => Number(text.replace('#', ''))),
    ServerNumberSchema,
  ),
});

/** Render it inside the `FormProvider` of a form whose schema includes `AllianceDetailsFormSchema`. */
export function AllianceDetailsFields({ isDisabled }: { readonly isDisabled?: boolean }): ReactElement {
  const { control, setFocus } = useFormContext<v.InferInput<typeof AllianceDetailsFormSchema>>();
  const { field: timeZoneField, fieldState } = useController({ control, name: 'timeZone' });
  const fieldProps = { ...NAME_INPUT_PROPS, control, readOnly: isDisabled };
  return (
    <>
      <FormTextField
        {...fieldProps}
        name="name"
        label={t('alliance.details.name')}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('tag')}
      />
      <Row align="flex-start" gap={spacing.card}>
        <Column fills>
          <FormTextField
            {...fieldProps}
            name="tag"
            label={t('alliance.details.tag')}
            hint={t('alliance.details.tagHint')}
            returnKeyType="next"
            onSubmitEditing={() => setFocus('server')}
          />
        </Column>
        <Column fills>
          <FormTextField
            {...fieldProps}
            name="server"
            label={t('alliance.details.server')}
            hint={t('alliance.details.serverHint')}
            inputMode="numeric"
          />
        </Column>
      </Row>
      <TimeZoneField
        label={t('alliance.details.timeZone')}
        hint={t('alliance.details.timeZoneHint')}
        error={fieldState.error && getValidationMessage('timeZoneUnknown')}
        value={timeZoneField.value}
        onChange={timeZoneField.onChange}
        isDisabled={isDisabled}
      />
    </>
  );
}
