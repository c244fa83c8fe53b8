import { ARMS_RACE_THEMES, PHASE_COUNT, PHASE_DURATION_MINUTES } from '@alliance/core/game/armsRace';
import { addDays, getWeekdayIndex, getWeekStart } from '@alliance/core/time/calendar';
import { getGameDay } from '@alliance/core/time/gameTime';
import { getDefaultTheme, getTheme, type ThemeCell } from '@alliance/core/timers/armsRace';
import { themeCorrections } from '@alliance/core/timers/tables';
import { restoreDefaultThemes, setPhaseTheme } from '@alliance/core/timers/timerCommands';
import { t } from 'i18next';
import range from 'lodash/range.js';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { formatWeekday } from '../../i18n/formatTime.ts';
import { Button } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { SegmentedControl } from '../../ui/choices.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { THEME_ICONS } from './themeIcons.ts';

/** The server time at which the phase `phaseIndex` starts, such as `08:00`. */
function formatPhaseStart(phaseIndex: number): string {
  return `${String((phaseIndex * PHASE_DURATION_MINUTES) / 60).padStart(2, '0')}:00`;
}

export const ThemeTable = observer(function ThemeTable(): ReactElement {
  const alliance = useAlliance();
  const { confirm } = useDialogs();
  const [gameDay, setGameDay] = useState(() => getGameDay(alliance.clock.getCurrentTime(), alliance.profile.resetTime));
  const weekDays = range(7).map((weekdayIndex) => addDays(getWeekStart(gameDay), weekdayIndex));
  const correctionCount = alliance.view.list(themeCorrections).length;

  async function restoreThemes(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('timers.settings.restoreTitle'),
      message: t('timers.settings.restoreMessage', { count: correctionCount }),
      confirmLabel: t('timers.settings.restoreAction'),
      isDestructive: true,
    });
    if (isConfirmed) await alliance.submit(restoreDefaultThemes, {});
  }

  return (
    <Section title={t('timers.settings.themes')}>
      <SegmentedControl
        label={t('timers.settings.weekday')}
        options={weekDays.map((day) => ({ value: day, label: formatWeekday(day) }))}
        value={gameDay}
        onChange={setGameDay}
      />
      <RowGroup>
        {range(PHASE_COUNT).map((phaseIndex) => (
          <ThemeRow
            key={phaseIndex}
            weekday={formatWeekday(gameDay)}
            cell={{ weekdayIndex: getWeekdayIndex(gameDay), phaseIndex }}
          />
        ))}
      </RowGroup>
      <Footnote>{t('timers.settings.themesHint')}</Footnote>
      {correctionCount > 0 && (
        <Button label={t('timers.settings.restore')} variant="secondary" onPress={() => void restoreThemes()} />
      )}
    </Section>
  );
});

const ThemeRow = observer(function ThemeRow({
  cell,
  weekday,
}: {
  readonly cell: ThemeCell;
  readonly weekday: string;
}): ReactElement {
  const alliance = useAlliance();
  const { showMenu } = useDialogs();
  const theme = getTheme(alliance.view, cell);
  const defaultTheme = getDefaultTheme(cell);
  const number = cell.phaseIndex + 1;
  const correctionChip = (
    <PendingChip isPending={alliance.view.isPending(themeCorrections, cell)}>
      <Chip label={t('timers.settings.corrected')} color="accent" />
    </PendingChip>
  );

  function chooseTheme(): void {
    showMenu({
      title: t('timers.settings.cellTitle', { weekday, number }),
      items: ARMS_RACE_THEMES.map((option) => ({
        label: t(`timers.themes.${option}`),
        detail: option === defaultTheme ? t('timers.settings.defaultTheme') : undefined,
        icon: THEME_ICONS[option].icon,
        onPress: () => alliance.submit(setPhaseTheme, { ...cell, theme: option }),
      })),
    });
  }

  return (
    <ListRow
      title={t(`timers.themes.${theme}`)}
      subtitle={t('timers.settings.phasePeriod', {
        number,
        start: formatPhaseStart(cell.phaseIndex),
        end: formatPhaseStart(cell.phaseIndex + 1),
      })}
      leading={<IconTile {...THEME_ICONS[theme]} />}
      trailing={theme !== defaultTheme && correctionChip}
      onPress={chooseTheme}
    />
  );
});
