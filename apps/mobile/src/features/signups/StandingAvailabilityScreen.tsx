import { STORM_SCHEDULES, type StormType } from '@alliance/core/game/storms';
import { members } from '@alliance/core/members/tables';
import { getStormDay, listEnabledStorms } from '@alliance/core/storms/schedule';
import { setStandingAvailability } from '@alliance/core/storms/signupCommands';
import { standingAvailabilities } from '@alliance/core/storms/tables';
import type { TimeOfDay } from '@alliance/core/time/calendar';
import { getGameTimestamp, getGameWeek } from '@alliance/core/time/gameTime';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatLocalTime, formatWeekday, getLocalDate } from '../../i18n/formatTime.ts';
import { Card } from '../../ui/Card.tsx';
import { ChoiceChips } from '../../ui/choices.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { OfficersOnly } from '../shared/OfficersOnly.tsx';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { NotFoundScreen } from '../shell/NotFoundScreen.tsx';

export const StandingAvailabilityScreen = observer(function StandingAvailabilityScreen(): ReactElement {
  const { view, actor, profile } = useAlliance();
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const member = view.get(members, { id: memberId });
  if (member?.status !== 'active') return <NotFoundScreen />;

  const screen = (
    <Screen header={<StackHeader title={t('signups.standing.title')} subtitle={member.name} />}>
      <Footnote>{t('signups.standing.explanation')}</Footnote>
      {listEnabledStorms(profile).map((stormType) => (
        <Section key={stormType} title={t(`storms.types.${stormType}`)}>
          <Card>
            {STORM_SCHEDULES[stormType].startTimes.map((startTime) => (
              <StandingAnswer key={startTime} memberId={memberId} stormType={stormType} startTime={startTime} />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
  return memberId === actor.memberId ? screen : <OfficersOnly>{screen}</OfficersOnly>;
});

interface StandingAnswerProps {
  readonly memberId: string;
  readonly stormType: StormType;
  readonly startTime: TimeOfDay;
}

const StandingAnswer = observer(function StandingAnswer({
  memberId,
  stormType,
  startTime,
}: StandingAnswerProps): ReactElement {
  const alliance = useAlliance();
  const { view, clock, profile } = alliance;
  const key = { memberId, stormType, startTime };
  const stormDay = getStormDay(stormType, getGameWeek(clock.getCurrentTime(), profile.resetTime));
  const startsAt = getGameTimestamp(stormDay, startTime, profile.resetTime);
  const localTime = t('time.dayAndTime', {
    day: formatWeekday(getLocalDate(startsAt)),
    time: formatLocalTime(startsAt),
  });
  return (
    <Column gap={2}>
      <Row justify="space-between">
        <Text variant="bodyStrong">{t('time.withServerTime', { localTime, serverTime: startTime })}</Text>
        <PendingChip isPending={view.isPending(standingAvailabilities, key)} />
      </Row>
      <ChoiceChips
        label={t('signups.standing.slot', { storm: t(`storms.types.${stormType}`), serverTime: startTime })}
        options={[
          { value: true, label: t('signups.standing.options.yes') },
          { value: false, label: t('signups.standing.options.no') },
          { value: null, label: t('signups.standing.options.ask') },
        ]}
        value={view.get(standingAvailabilities, key)?.available ?? null}
        onChange={(available) => void alliance.submit(setStandingAvailability, { ...key, available })}
      />
    </Column>
  );
});
