import type { StormType } from '@alliance/core/game/storms';
import { createMatch } from '@alliance/core/storms/matchCommands';
import { getDefaultSignupDeadline, suggestNextMatch } from '@alliance/core/storms/schedule';
import { router, useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import type { AllianceStore } from '../../sync/AllianceStore.ts';
import { Button } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { SwitchRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { MatchScheduleFields, type MatchSchedule } from './MatchScheduleFields.tsx';

function suggestSchedule({ view, profile, clock }: AllianceStore, type: StormType): MatchSchedule {
  const currentTime = clock.getCurrentTime();
  const { team, startsAt } = suggestNextMatch(view, type, profile.resetTime, currentTime);
  return { team, startsAt, signupClosesAt: getDefaultSignupDeadline(startsAt, profile.resetTime, currentTime) };
}

export const NewMatchScreen = observer(function NewMatchScreen(): ReactElement {
  const alliance = useAlliance();
  const type = useLocalSearchParams().type === 'canyon' ? 'canyon' : 'desert';
  const [schedule, setSchedule] = useState(() => suggestSchedule(alliance, type));
  const [opensSignups, setOpensSignups] = useState(true);

  async function saveMatch(): Promise<void> {
    const matchId = alliance.createId();
    if (await alliance.submit(createMatch, { matchId, type, opensSignups, ...schedule }))
      router.replace(`/matches/${matchId}`);
  }

  return (
    <Screen
      header={<StackHeader title={t('storms.form.newTitle')} subtitle={t(`storms.types.${type}`)} />}
      footer={<Button label={t('storms.form.create')} onPress={saveMatch} />}
    >
      <MatchScheduleFields type={type} schedule={schedule} onChange={setSchedule} />
      {alliance.clock.observeMinute() < schedule.startsAt && (
        <RowGroup>
          <SwitchRow
            title={t('storms.form.openSignups')}
            subtitle={t('storms.form.openSignupsHint')}
            value={opensSignups}
            onChange={setOpensSignups}
          />
        </RowGroup>
      )}
    </Screen>
  );
});
