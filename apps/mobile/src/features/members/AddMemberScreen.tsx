import { addMember, restoreMember } from '@alliance/core/members/memberCommands';
import { findMemberByName } from '@alliance/core/members/names';
import { members, type Member } from '@alliance/core/members/tables';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from 'i18next';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useServices } from '../../services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { useDiscardGuard } from '../shared/useDiscardGuard.ts';
import { useAlliance } from '../shell/contexts.ts';
import { MemberFormSchema, type MemberFormValues } from './memberFormSchema.ts';
import { NAME_INPUT_PROPS } from './nameInputProps.ts';
import { RankField } from './RankField.tsx';

/** Stays open after a save, because officers add several members in a row. */
export const AddMemberScreen = observer(function AddMemberScreen(): ReactElement {
  const alliance = useAlliance();
  const { showToast } = useServices();
  const { control, handleSubmit, reset } = useForm<MemberFormValues>({
    resolver: valibotResolver(MemberFormSchema),
    defaultValues: { name: '', rank: 'R1' },
  });
  const { field: rankField } = useController({ control, name: 'rank' });
  const typedName = useWatch({ control, name: 'name' });
  const formerMember = findMemberByName(alliance.view.listBy(members, 'status', 'left'), typedName);
  useDiscardGuard(typedName !== '');

  function finishEntry(name: string): void {
    showToast({ kind: 'success', title: t('members.add.added', { name }) });
    reset({ name: '', rank: rankField.value });
  }
  const saveMember = handleSubmit(async ({ name, rank }) => {
    if (await alliance.submit(addMember, { memberId: alliance.createId(), name, rank })) finishEntry(name);
  });
  async function restoreFormerMember({ id }: Member): Promise<void> {
    if (await alliance.submit(restoreMember, { memberId: id, name: typedName })) finishEntry(typedName);
  }

  return (
    <Screen
      header={<StackHeader title={t('members.add.title')} />}
      footer={<Button label={t('members.add.title')} onPress={saveMember} />}
    >
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="name"
        label={t('members.name')}
        hint={t('members.add.nameHint')}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => void saveMember()}
      />
      {formerMember && (
        <Banner
          icon={RotateCcw}
          color="accent"
          message={t('members.add.formerMatch', { name: formerMember.name })}
          action={
            <Button
              label={t('members.restore.action')}
              variant="secondary"
              isSmall
              onPress={() => restoreFormerMember(formerMember)}
            />
          }
        />
      )}
      <RankField
        value={rankField.value}
        onChange={rankField.onChange}
        lockReason={alliance.isLeader ? undefined : t('members.add.rankHint')}
      />
    </Screen>
  );
});
