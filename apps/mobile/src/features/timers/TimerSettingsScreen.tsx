import type { TimeOfDay } from '@alliance/core/time/calendar';
import { DEFAULT_RESET_TIME } from '@alliance/core/time/gameTime';
import { setResetTime } from '@alliance/core/timers/timerCommands';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services.ts';
import { Button } from '../../ui/Button.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import { DateTimeRow } from '../shared/DateTimeRow.tsx';
import { useDiscardGuard } from '../shared/useDiscardGuard.ts';
import { useAlliance } from '../shell/contexts.ts';
import { ThemeTable } from './ThemeTable.tsx';

export const TimerSettingsScreen = observer(function TimerSettingsScreen(): ReactElement {
  const alliance = useAlliance();
  const { showToast } = useServices();
  const [editedTime, setEditedTime] = useState<TimeOfDay | null>(null);
  const resetTime = editedTime ?? alliance.profile.resetTime;
  const hasChange = resetTime !== alliance.profile.resetTime;
  const utcDate = alliance.clock.getCurrentTime().slice(0, 10);
  useDiscardGuard(hasChange);

  async function saveResetTime(): Promise<void> {
    if (!(await alliance.submit(setResetTime, { resetTime }))) return;
    setEditedTime(null);
    showToast({ kind: 'success', title: t('common.saved') });
  }

  const footer = hasChange && (
    <>
      {alliance.isOffline && <Footnote>{t('common.needsConnection')}</Footnote>}
      <Button label={t('timers.settings.saveReset')} isDisabled={alliance.isOffline} onPress={saveResetTime} />
    </>
  );
  return (
    <Screen header={<StackHeader title={t('timers.settings.title')} />} footer={footer}>
      <Section title={t('timers.settings.reset')}>
        <DateTimeRow
          label={t('timers.settings.resetTime')}
          detail={t('timers.settings.resetDetail', { time: resetTime })}
          modes={['time']}
          value={`${utcDate}T${resetTime}:00.000Z`}
          onChange={(timestamp) => setEditedTime(timestamp.slice(11, 16))}
        />
        <Footnote>{t('timers.settings.resetHint', { time: DEFAULT_RESET_TIME })}</Footnote>
        {resetTime !== DEFAULT_RESET_TIME && (
          <Button
            label={t('timers.settings.useDefault', { time: DEFAULT_RESET_TIME })}
            variant="link"
            isSmall
            onPress={() => setEditedTime(DEFAULT_RESET_TIME)}
          />
        )}
      </Section>
      <ThemeTable />
    </Screen>
  );
});
