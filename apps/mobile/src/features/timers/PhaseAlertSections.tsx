import { ARMS_RACE_THEMES } from '@alliance/core/game/armsRace';
import type { Timestamp } from '@alliance/core/time/timestamp';
import { getPhaseAlert, listUpcomingPhases, type ArmsRacePhase } from '@alliance/core/timers/armsRace';
import { phaseAlerts } from '@alliance/core/timers/tables';
import { setPhaseAlert, setPhaseAlertLead, setThemeAlert } from '@alliance/core/timers/timerCommands';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatLocalTime, formatWeekday, getLocalDate } from '../../i18n/formatTime.ts';
import { RowGroup } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { SegmentedControl } from '../../ui/choices.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { AlertSwitchRow } from '../notifications/AlertSwitchRow.tsx';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { THEME_ICONS } from './themeIcons.ts';

const LEAD_MINUTE_OPTIONS = [0, 5, 15];

/** `19:00 – 23:00`, with the weekday unless the phase starts on the same local date as `referenceTime`. */
function formatPhasePeriod({ startsAt, endsAt }: ArmsRacePhase, referenceTime: Timestamp): string {
  const date = getLocalDate(startsAt);
  const time = formatLocalTime(startsAt);
  const start = date === getLocalDate(referenceTime) ? time : t('time.dayAndTime', { day: formatWeekday(date), time });
  return t('timers.phases.period', { start, end: formatLocalTime(endsAt) });
}

/** The next six phases, which include each phase of the day once. */
export const UpcomingPhases = observer(function UpcomingPhases({
  currentPhase,
}: {
  readonly currentPhase: ArmsRacePhase;
}): ReactElement {
  const alliance = useAlliance();
  const { memberId } = alliance.actor;
  const { phaseIndexes, themes } = getPhaseAlert(alliance.view, memberId);
  const columnLabel = (
    <PendingChip isPending={alliance.view.isPending(phaseAlerts, { memberId })}>
      <Text variant="caption" color="textSecondary">
        {t('timers.phases.alert')}
      </Text>
    </PendingChip>
  );
  return (
    <Section title={t('timers.phases.title')} trailing={columnLabel}>
      <RowGroup>
        {listUpcomingPhases(alliance.view, currentPhase.startsAt, 1).map((phase) => {
          const { phaseIndex, theme } = phase;
          const title = t(`timers.themes.${theme}`);
          const period = formatPhasePeriod(phase, currentPhase.startsAt);
          return (
            <AlertSwitchRow
              key={phaseIndex}
              title={title}
              switchLabel={t('timers.phases.switchLabel', { number: phaseIndex + 1, theme: title })}
              subtitle={themes.includes(theme) ? t('timers.phases.themeAlert', { period }) : period}
              leading={<IconTile {...THEME_ICONS[theme]} />}
              trailing={phase.countsForVs && <Chip label={t('timers.phases.vs')} color="success" />}
              value={phaseIndexes.includes(phaseIndex)}
              onChange={(isEnabled) => alliance.submit(setPhaseAlert, { phaseIndex, isEnabled })}
            />
          );
        })}
      </RowGroup>
      <Footnote>{t('timers.phases.hint')}</Footnote>
    </Section>
  );
});

export const ThemeAlerts = observer(function ThemeAlerts(): ReactElement {
  const alliance = useAlliance();
  const { themes } = getPhaseAlert(alliance.view, alliance.actor.memberId);
  return (
    <Section title={t('timers.themeAlerts.title')} trailing={t('timers.themeAlerts.hint')}>
      <RowGroup>
        {ARMS_RACE_THEMES.map((theme) => (
          <AlertSwitchRow
            key={theme}
            title={t(`timers.themes.${theme}`)}
            subtitle={t(`timers.themeActions.${theme}`)}
            leading={<IconTile {...THEME_ICONS[theme]} />}
            value={themes.includes(theme)}
            onChange={(isEnabled) => alliance.submit(setThemeAlert, { theme, isEnabled })}
          />
        ))}
      </RowGroup>
    </Section>
  );
});

export const PhaseAlertLead = observer(function PhaseAlertLead(): ReactElement {
  const alliance = useAlliance();
  return (
    <Section title={t('timers.lead.title')}>
      <SegmentedControl
        label={t('timers.lead.title')}
        options={LEAD_MINUTE_OPTIONS.map((minutes) => ({
          value: minutes,
          label: minutes === 0 ? t('timers.lead.atStart') : t('timers.lead.before', { minutes }),
        }))}
        value={getPhaseAlert(alliance.view, alliance.actor.memberId).leadMinutes}
        onChange={(leadMinutes) => void alliance.submit(setPhaseAlertLead, { leadMinutes })}
      />
    </Section>
  );
});
