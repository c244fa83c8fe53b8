import { valibotResolver } from '@hookform/resolvers/valibot';
import isEmpty from 'lodash/isEmpty.js';
import pickBy from 'lodash/pickBy.js';
import { useCallback, useEffect, useState } from 'react';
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

  const keepFields = useCallback(
    (fields: TextValues) => drafts.set(draftKey, { ...drafts.get(draftKey, EditedFieldsSchema), ...fields }),
    [drafts, draftKey],
  );

  useEffect(() => {
    let previousValues: TextValues = initialValues;
    return form.subscribe({
      formState: { values: true },
      // The callback also runs after a submit, which must not write a cleared draft again.
      callback({ values }) {
        const changedFields = pickBy<string>(values, (value, name) => value !== previousValues[name]);
        previousValues = { ...values };
        if (!isEmpty(changedFields)) keepFields(changedFields);
      },
    });
  }, [form, keepFields, initialValues]);

  return { form, editedFields, keepFields, clearDraft: () => drafts.delete(draftKey) };
}
