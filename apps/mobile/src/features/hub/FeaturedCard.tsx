import type { FeaturedHubItem } from '@alliance/core/hub/hub';
import { getLineup } from '@alliance/core/plans/lineup';
import { getMemberAssignment } from '@alliance/core/plans/memberAssignment';
import { signups, type RosterRole, type StormMatch } from '@alliance/core/storms/tables';
import { getGameDay } from '@alliance/core/time/gameTime';
import { getGameDayPeriod, getVsDay } from '@alliance/core/timers/vsDay';
import { getVipId } from '@alliance/core/train/schedule';
import type { TrainDay } from '@alliance/core/train/tables';
import type { TrainRole } from '@alliance/core/train/trainQueries';
import { t } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import Timer from 'lucide-react-native/icons/timer';
import TrainFront from 'lucide-react-native/icons/train-front';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip.tsx';
import { getPostName } from '../plans/postNames.ts';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { getMatchTitle } from '../storms/matchTitles.ts';
import { getSeatName } from '../train/describeTrain.ts';
import { CountdownHero } from './CountdownHero.tsx';
import { HeroLink } from './HeroLink.tsx';

/** The member's next match or train or, without one, the next reset. */
export function FeaturedCard({ item }: { readonly item: FeaturedHubItem | undefined }): ReactElement {
  if (!item) return <ResetHero />;
  if (item.type === 'trainDuty') return <TrainHero day={item.day} role={item.role} />;
  return item.type === 'rosterSlot' ? (
    <RosterHero match={item.match} role={item.role} />
  ) : (
    <SignupHero match={item.match} />
  );
}

interface MatchProps {
  readonly match: StormMatch;
}

function RosterHero({ match, role }: MatchProps & { readonly role: RosterRole }): ReactElement {
  const chip = (
    <Chip label={t(`storms.roles.${role}`)} icon={Check} color={role === 'starter' ? 'success' : 'shield'} />
  );
  return (
    <CountdownHero
      color={match.type}
      label={getMatchTitle(match)}
      chip={chip}
      startsAt={match.startsAt}
      href={`/matches/${match.id}`}
    >
      <PostLink match={match} />
    </CountdownHero>
  );
}

const PostLink = observer(function PostLink({ match }: MatchProps): ReactElement {
  const { view, actor } = useAlliance();
  const lineup = getLineup(view, match);
  const assignment = getMemberAssignment(lineup, actor.memberId);
  const post = assignment?.posts[0];
  if (!post) {
    return (
      <HeroLink
        icon={Users}
        color={match.type}
        title={t('hub.storm.noPost')}
        href={`/matches/${match.id}?tab=roster`}
      />
    );
  }
  const names = post.teammates.map(({ name }) => name).join(', ');
  const company = names === '' ? undefined : t('hub.withNames', { names });
  return (
    <HeroLink
      icon={MapPin}
      color={match.type}
      title={getPostName(post.postId, lineup.labels)}
      detail={
        assignment.coveredStarter ? t('hub.storm.postCovering', { name: assignment.coveredStarter.name }) : company
      }
      href={`/matches/${match.id}?tab=map`}
    />
  );
});

const SignupHero = observer(function SignupHero({ match }: MatchProps): ReactElement {
  const { view, actor } = useAlliance();
  const href = `/matches/${match.id}?tab=signups` as const;
  const chip = (
    <PendingChip isPending={view.isPending(signups, { matchId: match.id, memberId: actor.memberId })}>
      <Chip label={t('hub.storm.signedUp')} icon={Check} color="success" />
    </PendingChip>
  );
  return (
    <CountdownHero color={match.type} label={getMatchTitle(match)} chip={chip} startsAt={match.startsAt} href={href}>
      <HeroLink icon={Hourglass} color={match.type} title={t('hub.storm.awaitingRoster')} href={href} />
    </CountdownHero>
  );
});

const TrainHero = observer(function TrainHero({
  day,
  role,
}: {
  readonly day: TrainDay;
  readonly role: TrainRole;
}): ReactElement {
  const { view, clock } = useAlliance();
  const href = `/train?date=${day.date}` as const;
  const partnerId = role === 'conductor' ? getVipId(day, clock.observeMinute()) : day.conductorId;
  const detail = partnerId === null ? undefined : t('hub.withNames', { names: getSeatName(view, partnerId) });
  const chip = <Chip label={t(`train.roles.${role}`)} icon={Check} color="train" />;
  return (
    <CountdownHero color="train" label={t('train.title')} chip={chip} startsAt={day.departsAt} href={href}>
      <HeroLink icon={TrainFront} color="train" title={t(`hub.train.${role}`)} detail={detail} href={href} />
    </CountdownHero>
  );
});

const ResetHero = observer(function ResetHero(): ReactElement {
  const { clock, profile } = useAlliance();
  const { gameDay, endsAt } = getGameDayPeriod(getGameDay(clock.observeMinute(), profile.resetTime), profile.resetTime);
  return (
    <CountdownHero color="accent" label={t('hub.nextReset')} startsAt={endsAt} href="/timers">
      <HeroLink
        icon={Timer}
        color="accent"
        title={t(`timers.vs.themes.${getVsDay(gameDay).theme}`)}
        detail={t('hub.vsToday')}
        href="/timers"
      />
    </CountdownHero>
  );
});
