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
