import { rescheduleMatch } from '@alliance/core/storms/matchCommands';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from './MatchRoute.tsx';
import { MatchScheduleFields, type MatchSchedule } from './MatchScheduleFields.tsx';
import { getMatchTitle } from './matchTitles.ts';

export function EditMatchScreen({ match }: MatchProps): ReactElement {
  const alliance = useAlliance();
  const { team, startsAt, signupClosesAt } = match;
  const [schedule, setSchedule] = useState<MatchSchedule>({ team, startsAt, signupClosesAt });

  async function saveSchedule(): Promise<void> {
    if (await alliance.submit(rescheduleMatch, { matchId: match.id, ...schedule })) goBack();
  }

  return (
    <Screen
      header={<StackHeader title={t('storms.form.editTitle')} subtitle={getMatchTitle(match)} />}
      footer={<Button label={t('common.save')} onPress={saveSchedule} />}
    >
      <MatchScheduleFields type={match.type} schedule={schedule} onChange={setSchedule} />
    </Screen>
  );
}
