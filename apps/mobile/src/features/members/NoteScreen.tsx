import { addMemberNote } from '@alliance/core/members/noteCommands';
import { NoteTextSchema } from '@alliance/core/members/notes';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { Button } from '../../ui/Button.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { useDiscardGuard } from '../shared/useDiscardGuard.ts';
import { useAlliance } from '../shell/contexts.ts';
import type { MemberProps } from './MemberRoute.tsx';

const NoteFormSchema = v.object({ text: NoteTextSchema });

export function NoteScreen({ member }: MemberProps): ReactElement {
  const alliance = useAlliance();
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(NoteFormSchema),
    defaultValues: { text: '' },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const saveNote = handleSubmit(async ({ text }) => {
    if (await alliance.submit(addMemberNote, { noteId: alliance.createId(), memberId: member.id, text }))
      leaveScreen(goBack);
  });
  return (
    <Screen
      header={<StackHeader title={t('members.notes.add')} subtitle={member.name} />}
      footer={<Button label={t('common.save')} onPress={saveNote} />}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('members.notes.label')}
        hint={t('members.notes.hint')}
        multiline
        autoFocus
      />
    </Screen>
  );
}
