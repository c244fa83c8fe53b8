import { removeMember } from '@alliance/core/members/memberCommands';
import { canManageMember } from '@alliance/core/members/ranks';
import type { Member } from '@alliance/core/members/tables';
import type { ScanKind } from '@alliance/core/scans/reading';
import { listUnseenMembers, type Review } from '@alliance/core/scans/review';
import { proposeAttendance } from '@alliance/core/storms/matchReview';
import type { StormMatch } from '@alliance/core/storms/tables';
import { router } from 'expo-router';
import { t } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { goBack } from '../../ui/headers.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Footer } from '../../ui/Screen.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { Text } from '../../ui/Text.tsx';
import { MemberRow } from '../shared/MemberRow.tsx';
import { useAlliance } from '../shell/contexts.ts';

interface SavedStepProps {
  readonly kind: ScanKind;
  readonly review: Review;
  readonly match?: StormMatch;
}

export const SavedStep = observer(function SavedStep({ kind, review, match }: SavedStepProps): ReactElement {
  const { view, activeMembers } = useAlliance();
  const unseenMembers = kind === 'members' ? listUnseenMembers(review, activeMembers) : [];
  const hasResults = match !== undefined && kind !== 'participants';
  const unmarkedCount = hasResults ? proposeAttendance(view, match).length : 0;
  const savedCount = review.rows.filter(({ entry }) => entry !== null).length;
  const header = (
    <>
      <HeroCard color="success">
        <IconTile icon={CircleCheck} color="success" size={44} />
        <Text role="heading" variant="title">
          {t('scans.saved.title')}
        </Text>
        <Text color="textSecondary">
          {hasResults ? t('scans.saved.resultsMessage') : t('scans.saved.message', { count: savedCount })}
        </Text>
      </HeroCard>
      {match && unmarkedCount > 0 && (
        <RowGroup>
          <ListRow
            title={t('scans.saved.attendance')}
            subtitle={t('scans.saved.attendanceDetail', { count: unmarkedCount })}
            leading={<IconTile icon={UserCheck} color={match.type} />}
            onPress={() => router.push(`/matches/${match.id}/attendance`)}
          />
        </RowGroup>
      )}
      {unseenMembers.length > 0 && <Footnote>{t('scans.saved.notSeenHint')}</Footnote>}
    </>
  );
  return (
    <>
      <SectionedList
        sections={[
          { key: 'unseen', title: t('scans.saved.notSeen'), trailing: unseenMembers.length, items: unseenMembers },
        ]}
        getKey={({ id }) => id}
        renderItem={(member) => <UnseenMemberRow member={member} />}
        header={header}
      />
      <Footer>
        <Button label={t('scans.saved.done')} onPress={goBack} />
      </Footer>
    </>
  );
});

const UnseenMemberRow = observer(function UnseenMemberRow({ member }: { readonly member: Member }): ReactElement {
  const alliance = useAlliance();
  const { confirm } = useDialogs();
  const title = t('scans.saved.removeTitle', { name: member.name });
  const label = t('scans.saved.remove');

  async function confirmRemoval(): Promise<void> {
    const message = t('scans.saved.removeMessage');
    if (await confirm({ title, message, confirmLabel: label, isDestructive: true })) {
      await alliance.submit(removeMember, { memberId: member.id });
    }
  }

  const button = canManageMember(alliance.actor, member) && member.id !== alliance.actor.memberId && (
    <Button
      label={label}
      accessibilityLabel={title}
      variant="secondary"
      isSmall
      isDisabled={alliance.isOffline}
      onPress={() => void confirmRemoval()}
    />
  );
  return <MemberRow member={member} subtitle={member.rank} action={button} />;
});
