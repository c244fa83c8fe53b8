import { valibotResolver } from '@hookform/resolvers/valibot';
import pickBy from 'lodash/pickBy.js';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { useAlliance } from '../shell/contexts.ts';

const EditedFieldsSchema = v.record(v.string(), v.string());

type TextValues = Record<string, string>;

interface DraftForm<TValues extends TextValues, TOutput> {
  readonly form: UseFormReturn<TValues, unknown, TOutput>;
  /** The fields that the draft holds. */
  readonly editedFields: TextValues;
  /** Adds `fields` to the draft although the player has not edited them. */
  readonly keepFields: (fields: TextValues) => void;
  readonly clearDraft: () => void;
}

/**
 * A form of text fields whose edits are kept on the phone under `draftKey` until `clearDraft`.
 * `storedValues` is read once, on mount. Call it in an observer.
 */
export function useDraftForm<TValues extends TextValues, TOutput>(
  draftKey: string,
  schema: v.GenericSchema<TValues, TOutput>,
  storedValues: TValues,
): DraftForm<TValues, TOutput> {
  const { drafts } = useAlliance();
  const editedFields = drafts.get(draftKey, EditedFieldsSchema) ?? {};
  const [initialValues] = useState<TValues>({ ...storedValues, ...editedFields });
  const form = useForm({ resolver: valibotResolver(schema), values: initialValues });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          const draftFields = drafts.get(draftKey, EditedFieldsSchema) ?? {};
          const isEdited = (value: string, name: string): boolean =>
            name in draftFields || value !== initialValues[name];
          drafts.set(draftKey, pickBy(values, isEdited));
        },
      }),
    [form, drafts, draftKey, initialValues],
  );

  return {
    form,
    editedFields,
    keepFields: (fields) => drafts.set(draftKey, { ...editedFields, ...fields }),
    clearDraft: () => drafts.delete(draftKey),
  };
}
