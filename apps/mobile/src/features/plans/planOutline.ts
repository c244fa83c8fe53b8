import { filterByPost, findCoveredStarter, type Lineup } from '@alliance/core/plans/lineup';
import { BATTLE_MAPS } from '@alliance/core/plans/maps';
import { listMovements } from '@alliance/core/plans/movements';
import type { StormMatch } from '@alliance/core/storms/tables';
import type { TimeOfDay } from '@alliance/core/time/calendar';
import { getGameDay, getServerTime } from '@alliance/core/time/gameTime';
import { t } from 'i18next';
import { formatWeekday } from '../../i18n/formatTime.ts';
import { formatBattleTime, formatStageName, getShortPostName, joinStarterNames } from './postNames.ts';

/** `Rulebringers` and `Defensive`, as far as they are known. */
export function listPlanTitles({ faction, strategyId }: Lineup): string[] {
  const titles = [faction && t(`plans.faction.${faction}`), strategyId && t(`plans.strategies.${strategyId}.name`)];
  return titles.filter((title) => title !== null);
}

/** `Rowan (for Ulf)` for a paired substitute, and the name alone for any other. */
export function listSubstituteNames(lineup: Lineup): string[] {
  return lineup.substitutes.map(({ id, name }) => {
    const starter = findCoveredStarter(lineup, id)?.member.name;
    return starter ? t('plans.outline.cover', { name, starter }) : name;
  });
}

/** Returns the plan as compact text. It uses server time, because its readers are in every time zone. */
export function formatPlanOutline(match: StormMatch, lineup: Lineup, resetTime: TimeOfDay): string {
  const heading = t('plans.outline.heading', {
    storm: t(`storms.types.${match.type}`),
    team: match.team,
    weekday: formatWeekday(getGameDay(match.startsAt, resetTime)),
    time: getServerTime(match.startsAt, resetTime),
  });
  const judicators = lineup.starters.filter(({ isJudicator }) => isJudicator);
  const paragraphs = [
    [heading, listPlanTitles(lineup).join(', '), formatLine(t('plans.judicators.title'), joinStarterNames(judicators))],
    ...listStageLines(lineup),
    [
      formatLine(t('plans.map.unassigned'), joinStarterNames(filterByPost(lineup.starters, 0, null))),
      formatLine(t('plans.outline.substitutes'), listSubstituteNames(lineup).join(', ')),
    ],
  ];
  return paragraphs
    .map((lines) => lines.filter((line) => line !== '').join('\n'))
    .filter((paragraph) => paragraph !== '')
    .join('\n\n');
}

function listStageLines(lineup: Lineup): string[][] {
  const movements = listMovements(lineup);
  return BATTLE_MAPS[lineup.stormType].stageMinutes.map((stageMinute, stageIndex) => {
    const lines = movements
      .filter((movement) => movement.stageIndex === stageIndex)
      .map(({ postId, startMinute, starters }) => {
        const name = getShortPostName(postId, lineup.labels);
        const label =
          startMinute > stageMinute
            ? t('plans.outline.laterPost', { name, time: formatBattleTime(startMinute) })
            : name;
        return formatLine(label, joinStarterNames(starters));
      });
    return stageIndex > 0 && lines.length > 0 ? [formatStageName(stageMinute), ...lines] : lines;
  });
}

function formatLine(label: string, names: string): string {
  return names === '' ? '' : `${label}: ${names}`;
}
