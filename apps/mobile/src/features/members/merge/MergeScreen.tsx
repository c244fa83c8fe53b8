import { sortMembersByName } from '@alliance/core/members/memberQueries';
import { combineMembers } from '@alliance/core/members/merge/combineMembers';
import { mergeMembers } from '@alliance/core/members/merge/mergeCommands';
import { members, type Member } from '@alliance/core/members/tables';
import type { RefusalCode } from '@alliance/core/registry/refusalCodes';
import { router } from 'expo-router';
import { t } from 'i18next';
import Merge from 'lucide-react-native/icons/merge';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { getRefusalMessage } from '../../../i18n/messages.ts';
import { useServices } from '../../../services.ts';
import { Avatar } from '../../../ui/Avatar.tsx';
import { Button } from '../../../ui/Button.tsx';
import { RowGroup } from '../../../ui/Card.tsx';
import { useDialogs } from '../../../ui/dialogs.tsx';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { StackHeader } from '../../../ui/headers.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { Footnote, Section } from '../../../ui/Section.tsx';
import { Skeleton } from '../../../ui/Skeleton.tsx';
import { ErrorBanner } from '../../shared/ErrorBanner.tsx';
import { MemberPicker } from '../../shared/MemberPicker.tsx';
import { useAlliance } from '../../shell/contexts.ts';
import { describeMember } from '../describeMember.ts';
import type { MemberProps } from '../MemberRoute.tsx';
import { RadioRow } from '../RadioRow.tsx';
import { MergePreviewCards } from './MergePreviewCards.tsx';
import { useMergePreview } from './useMergePreview.ts';

const TRANSIENT_CODES: readonly RefusalCode[] = ['offline', 'rateLimited', 'serverUnavailable', 'unexpectedError'];

export const MergeScreen = observer(function MergeScreen({ member }: MemberProps): ReactElement {
  const { view } = useAlliance();
  const [duplicate, setDuplicate] = useState<Member>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);
  return (
    <>
      {duplicate ? (
        <MergeReview member={member} duplicate={duplicate} onChangeDuplicate={openPicker} />
      ) : (
        <Screen
          header={<StackHeader title={t('members.merge.title')} />}
          footer={<Button label={t('members.merge.choose')} onPress={openPicker} />}
        >
          <EmptyState
            icon={Merge}
            title={t('members.merge.chooseTitle')}
            message={t('members.merge.chooseMessage', { name: member.name })}
          />
        </Screen>
      )}
      {isPickerOpen && (
        <MemberPicker
          title={t('members.merge.pickerTitle', { name: member.name })}
          members={sortMembersByName(view.list(members).filter(({ id }) => id !== member.id))}
          getSubtitle={describeMember}
          onSelect={setDuplicate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
});

interface MergeReviewProps extends MemberProps {
  readonly duplicate: Member;
  readonly onChangeDuplicate: () => void;
}

const MergeReview = observer(function MergeReview({
  member,
  duplicate,
  onChangeDuplicate,
}: MergeReviewProps): ReactElement {
  const alliance = useAlliance();
  const { showToast } = useServices();
  const { confirm } = useDialogs();
  const [isDuplicatePrimary, setIsDuplicatePrimary] = useState(false);
  const [primary, secondary] = isDuplicatePrimary ? [duplicate, member] : [member, duplicate];
  const pair = { primaryId: primary.id, secondaryId: secondary.id };
  const { preview, refusal, retry } = useMergePreview(pair);

  async function confirmMerge(): Promise<void> {
    const { id: survivorId, name } = combineMembers(primary, secondary);
    const isConfirmed = await confirm({
      title: t('members.merge.confirmTitle', { name }),
      message: t('members.merge.confirmMessage'),
      confirmLabel: t('members.merge.submit'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await alliance.submit(mergeMembers, { mergeId: alliance.createId(), ...pair }))) return;
    showToast({ kind: 'success', title: t('members.merge.done', { name }) });
    router.dismissTo(`/members/${survivorId}`);
  }

  const footer = (
    <>
      {alliance.isOffline && <Footnote>{t('common.needsConnection')}</Footnote>}
      <Button label={t('members.merge.submit')} isDisabled={alliance.isOffline || !preview} onPress={confirmMerge} />
    </>
  );
  return (
    <Screen header={<StackHeader title={t('members.merge.title')} />} footer={footer}>
      <Section title={t('members.merge.keep')}>
        <RowGroup>
          {[member, duplicate].map((entry) => (
            <RadioRow
              key={entry.id}
              title={entry.name}
              subtitle={describeMember(entry)}
              leading={<Avatar name={entry.name} />}
              isSelected={entry === primary}
              onSelect={() => setIsDuplicatePrimary(entry === duplicate)}
            />
          ))}
          <Button label={t('members.merge.change')} variant="link" isSmall onPress={onChangeDuplicate} />
        </RowGroup>
      </Section>
      {preview && <MergePreviewCards preview={preview} />}
      {refusal && (
        <>
          <ErrorBanner
            message={refusal.code === 'leaderOnly' ? t('members.merge.leaderOnly') : getRefusalMessage(refusal)}
          />
          {TRANSIENT_CODES.includes(refusal.code) && (
            <Button label={t('common.retry')} variant="secondary" onPress={retry} />
          )}
        </>
      )}
      {!preview && !refusal && <Skeleton heights={[170, 120]} />}
    </Screen>
  );
});
