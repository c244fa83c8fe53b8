import type { StormMatch } from '@alliance/core/storms/tables';
import { t } from 'i18next';

/** `Desert Storm · Team A` */
export function getMatchTitle({ type, team }: StormMatch): string {
  return t('storms.title', { storm: t(`storms.types.${type}`), team });
}

/** `Desert Storm · A` */
export function getShortMatchTitle({ type, team }: StormMatch): string {
  return t('storms.shortTitle', { storm: t(`storms.types.${type}`), team });
}
