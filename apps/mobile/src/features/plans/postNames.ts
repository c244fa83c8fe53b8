import type { PlannedStarter } from '@alliance/core/plans/lineup';
import type { PostId } from '@alliance/core/plans/maps';
import type { BuildingLabels } from '@alliance/core/plans/tables';
import { t } from 'i18next';

function findLabel(postId: PostId, labels: BuildingLabels): string | undefined {
  return postId === 'roaming' ? undefined : labels[postId];
}

/** The officers' label, or else `Oil Refinery 1`. */
export function getPostName(postId: PostId, labels: BuildingLabels): string {
  return findLabel(postId, labels) ?? t(`plans.names.${postId}`);
}

/** The officers' label, or else `Refinery 1`. */
export function getShortPostName(postId: PostId, labels: BuildingLabels): string {
  return findLabel(postId, labels) ?? t(`plans.shortNames.${postId}`);
}

/** `Refinery 1 → Silo`: the posts of one player in order, without repeats. */
export function formatRoute(postIds: readonly (PostId | null)[], labels: BuildingLabels): string {
  const route = postIds.filter((postId, index) => postId !== postIds[index - 1]).filter((postId) => postId !== null);
  return route.map((postId) => getShortPostName(postId, labels)).join(' → ') || t('plans.map.unassigned');
}

/** `10:00`, the time since the start of the battle. */
export function formatBattleTime(minute: number): string {
  return `${minute}:00`;
}

/** `Opening` or `From 10:00` */
export function formatStageName(startMinute: number): string {
  return startMinute === 0
    ? t('plans.stages.opening')
    : t('plans.stages.from', { time: formatBattleTime(startMinute) });
}

export function joinNames(players: readonly { readonly name: string }[]): string {
  return players.map(({ name }) => name).join(', ');
}

export function joinStarterNames(starters: readonly PlannedStarter[]): string {
  return joinNames(starters.map(({ member }) => member));
}
