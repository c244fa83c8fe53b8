import { getVoteCloseTime, isVoteOpen, VOTE_CLOSE_LEAD_MINUTES } from '@alliance/core/train/schedule';
import { trainTallies, trainVotes, type TrainDay } from '@alliance/core/train/tables';
import { voteForVip } from '@alliance/core/train/trainCommands';
import { sortTallies } from '@alliance/core/train/trainQueries';
import { t } from 'i18next';
import sumBy from 'lodash/sumBy.js';
import Vote from 'lucide-react-native/icons/vote';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { formatLocalTime } from '../../i18n/formatTime.ts';
import { useServices } from '../../services.ts';
import { RowGroup } from '../../ui/Card.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import { MemberPicker } from '../shared/MemberPicker.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { getSeatName } from './describeTrain.ts';
import { TallyRow } from './TallyRow.tsx';

/** The open vote of `day`, or the totals of the vote that decided its VIP. */
export const VoteSection = observer(function VoteSection({ day }: { readonly day: TrainDay }): ReactElement | null {
  const alliance = useAlliance();
  const { confirm } = useDialogs();
  const { playHaptic } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const { view } = alliance;
  const { date } = day;
  const isOpen = isVoteOpen(day, alliance.clock.observeMinute());
  const tallies = sortTallies(view.listBy(trainTallies, 'date', date));
  if (day.assignedVipId !== null || (!isOpen && tallies.length === 0)) return null;

  const ownVote = view.get(trainVotes, { date, memberId: alliance.actor.memberId });
  const canVote = isOpen && !ownVote;
  const count = sumBy(tallies, 'voteCount');
  const closeTime = formatLocalTime(getVoteCloseTime(day));

  async function castVote(candidateId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('train.vote.confirmTitle', { name: getSeatName(view, candidateId) }),
      message: t('train.vote.confirmMessage'),
      confirmLabel: t('train.vote.confirm'),
    });
    if (isConfirmed && (await alliance.submit(voteForVip, { date, candidateId }))) playHaptic('success');
  }

  return (
    <Section
      title={t('train.vote.title')}
      trailing={isOpen ? t('train.vote.open', { time: closeTime, count }) : t('train.vote.closed', { count })}
    >
      <RowGroup>
        {tallies.map(({ candidateId, voteCount }, index) => (
          <TallyRow
            key={candidateId}
            name={getSeatName(view, candidateId)}
            voteCount={voteCount}
            fraction={voteCount / (tallies[0]?.voteCount ?? voteCount)}
            isLeading={index === 0}
            isOwnVote={ownVote?.candidateId === candidateId}
            onVote={canVote ? () => void castVote(candidateId) : undefined}
          />
        ))}
        {canVote && (
          <ListRow
            title={tallies.length === 0 ? t('train.vote.first') : t('train.vote.other')}
            leading={<IconTile icon={Vote} color="train" />}
            onPress={() => setIsPicking(true)}
          />
        )}
      </RowGroup>
      {isOpen && <Footnote>{t('train.vote.rules', { minutes: VOTE_CLOSE_LEAD_MINUTES })}</Footnote>}
      {isPicking && (
        <MemberPicker
          title={t('train.vote.title')}
          members={alliance.activeMembers.filter(({ id }) => id !== day.conductorId)}
          onSelect={(member) => void castVote(member.id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
});
