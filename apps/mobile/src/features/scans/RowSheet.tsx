import { formatAmount } from '@alliance/core/numbers/formatAmount';
import { applyChoice, type ReviewRow } from '@alliance/core/scans/review';
import { createRowFormSchema } from '@alliance/core/scans/rowForm';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { getValidationMessage } from '../../i18n/messages.ts';
import { Button } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { ChoiceChips, SegmentedControl } from '../../ui/choices.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { PageSheet } from '../../ui/PageSheet.tsx';
import { Footer, ScrollArea } from '../../ui/Screen.tsx';
import { Field } from '../../ui/TextField.tsx';
import { AMOUNT_INPUT_PROPS } from '../shared/AmountEntryList.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { MemberPicker } from '../shared/MemberPicker.tsx';
import { MemberRow } from '../shared/MemberRow.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { CropImage } from './CropImage.tsx';
import type { ScanDraftProps } from './ScanDraft.ts';

const ROLE_OPTIONS = ['starter', 'sub', 'none'] as const;

interface RowSheetProps extends ScanDraftProps {
  readonly row: ReviewRow;
  readonly startsAsNew: boolean;
  readonly onClose: () => void;
}

export const RowSheet = observer(function RowSheet({ draft, row, startsAsNew, onClose }: RowSheetProps): ReactElement {
  const { activeMembers, createId } = useAlliance();
  const [isChoosingMember, setIsChoosingMember] = useState(false);
  const [chosenRole, setChosenRole] = useState<(typeof ROLE_OPTIONS)[number] | null>(null);
  const { reading, entry } = row;
  const initialValue = entry?.value ?? reading.value;
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(createRowFormSchema(activeMembers)),
    defaultValues: {
      action: startsAsNew ? 'add' : (entry?.action ?? 'match'),
      memberId: entry?.memberId ?? reading.memberId ?? '',
      name: entry?.action === 'add' ? entry.name : reading.name,
      value: initialValue === null ? '' : formatAmount(initialValue),
    },
  });
  const { field: actionField } = useController({ control, name: 'action' });
  const { field: memberField, fieldState: memberState } = useController({ control, name: 'memberId' });
  const member = activeMembers.find(({ id }) => id === memberField.value);

  const applyEdit = handleSubmit((values) => {
    draft.decideRow(reading, values.action === 'add' ? { ...values, memberId: createId() } : values);
    if (chosenRole) {
      const role = chosenRole === 'none' ? null : chosenRole;
      draft.updateChoices({ roles: applyChoice(draft.state.choices.roles, reading, role) });
    }
    onClose();
  });

  function skipRow(): void {
    draft.decideRow(reading, { action: 'skip' });
    onClose();
  }

  return (
    <PageSheet title={t('scans.row.title')} subtitle={reading.name} onClose={onClose}>
      <ScrollArea>
        <CropImage batchId={reading.batchId} rowIndex={reading.rowIndex} />
        <SegmentedControl
          label={t('scans.row.player')}
          options={[
            { value: 'match', label: t('scans.row.member') },
            { value: 'add', label: t('scans.review.addNew') },
          ]}
          value={actionField.value}
          onChange={actionField.onChange}
        />
        {actionField.value === 'add' ? (
          <FormTextField
            control={control}
            name="name"
            label={t('scans.row.name')}
            hint={t('scans.row.nameHint')}
            autoCorrect={false}
            autoCapitalize="none"
          />
        ) : (
          <Field
            label={t('scans.row.player')}
            error={memberState.error && getValidationMessage(memberState.error.message ?? '')}
          >
            <RowGroup>
              {member ? (
                <MemberRow member={member} onPress={() => setIsChoosingMember(true)} />
              ) : (
                <ListRow title={t('scans.row.chooseMember')} onPress={() => setIsChoosingMember(true)} />
              )}
            </RowGroup>
          </Field>
        )}
        <FormTextField {...AMOUNT_INPUT_PROPS} control={control} name="value" label={t('scans.row.value')} />
        {draft.state.choices.savesRoster && (
          <Field label={t('scans.row.role')}>
            <ChoiceChips
              label={t('scans.row.role')}
              options={ROLE_OPTIONS.map((value) => ({ value, label: t(`scans.review.roles.${value}`) }))}
              value={chosenRole ?? row.role ?? (entry ? 'none' : null)}
              onChange={setChosenRole}
            />
          </Field>
        )}
        <Button label={t('scans.row.skip')} variant="link" onPress={skipRow} />
      </ScrollArea>
      <Footer>
        <Button label={t('scans.row.done')} onPress={applyEdit} />
      </Footer>
      {isChoosingMember && (
        <MemberPicker
          title={t('scans.row.chooseMember')}
          members={activeMembers}
          onSelect={({ id }) => memberField.onChange(id)}
          onClose={() => setIsChoosingMember(false)}
        />
      )}
    </PageSheet>
  );
});
