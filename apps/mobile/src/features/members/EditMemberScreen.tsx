import { renameMember, restoreMember, setMemberRank } from '@alliance/core/members/memberCommands';
import { isLastLeader } from '@alliance/core/members/membership';
import type { Rank } from '@alliance/core/members/ranks';
import type { Member } from '@alliance/core/members/tables';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { AllianceStore } from '../../sync/AllianceStore.ts';
import { Button } from '../../ui/Button.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { useDiscardGuard } from '../shared/useDiscardGuard.ts';
import { useAlliance } from '../shell/contexts.ts';
import { MemberFormSchema, type MemberFormValues } from './memberFormSchema.ts';
import type { MemberProps } from './MemberRoute.tsx';
import { NAME_INPUT_PROPS } from './nameInputProps.ts';
import { RankField } from './RankField.tsx';

function getRankLockReason(alliance: AllianceStore, member: Member): string | undefined {
  if (!alliance.isLeader) return t('members.edit.leaderOnly');
  if (isLastLeader(member, alliance.activeMembers)) return t('members.edit.lastLeader');
  return alliance.isOffline ? t('common.needsConnection') : undefined;
}

/** Edits an active member's name and rank, or brings a former member back under their current name. */
export const EditMemberScreen = observer(function EditMemberScreen({ member }: MemberProps): ReactElement {
  const alliance = useAlliance();
  const { confirm } = useDialogs();
  // A field counts as edited against the values on opening, so that saving never undoes another officer's change.
  const [initialMember] = useState(member);
  const { control, handleSubmit, formState } = useForm<MemberFormValues>({
    resolver: valibotResolver(MemberFormSchema),
    defaultValues: { name: initialMember.name, rank: initialMember.rank },
  });
  const { field: rankField } = useController({ control, name: 'rank' });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const { id: memberId } = member;
  const isReturn = initialMember.status === 'left';

  /** An R5 cannot take these two changes back alone. */
  async function confirmRank(rank: Rank): Promise<boolean> {
    const change = rank === 'R5' ? 'promote' : 'demote';
    if (change === 'demote' && memberId !== alliance.actor.memberId) return true;
    return confirm({
      title: t(`members.edit.${change}Title`, { name: member.name, rank }),
      message: t(`members.edit.${change}Message`),
      confirmLabel: t('members.edit.confirmRank'),
    });
  }

  async function submitChanges({ name, rank }: MemberFormValues): Promise<boolean> {
    if (isReturn) return alliance.submit(restoreMember, { memberId, name });
    const hasNewRank = rank !== initialMember.rank;
    if (hasNewRank && !(await confirmRank(rank))) return false;
    if (name !== initialMember.name && !(await alliance.submit(renameMember, { memberId, name }))) return false;
    return !hasNewRank || alliance.submit(setMemberRank, { memberId, rank });
  }
  const saveMember = handleSubmit(async (values) => {
    if (await submitChanges(values)) leaveScreen(goBack);
  });

  return (
    <Screen
      header={
        <StackHeader title={isReturn ? t('members.restore.action') : t('members.edit.title')} subtitle={member.name} />
      }
      footer={<Button label={isReturn ? t('members.restore.action') : t('common.save')} onPress={saveMember} />}
    >
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="name"
        label={t('members.name')}
        hint={isReturn ? t('members.restore.nameHint') : t('members.edit.nameHint')}
        returnKeyType="done"
        onSubmitEditing={() => void saveMember()}
      />
      {!isReturn && (
        <RankField
          value={rankField.value}
          onChange={rankField.onChange}
          lockReason={getRankLockReason(alliance, member)}
        />
      )}
    </Screen>
  );
});
