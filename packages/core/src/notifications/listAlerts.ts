import sortBy from 'lodash/sortBy.js';
import type { RecordView } from '../records/recordStore.ts';
import type { Timestamp } from '../time/timestamp.ts';
import { ALERT_SOURCES, type Alert } from './alertSources.ts';
import type { NotificationCategory } from './categories.ts';
import { mutedCategories } from './tables.ts';

/** iOS silently discards pending notifications beyond this number. A repeating one counts once. */
const MAX_PENDING_ALERT_COUNT = 64;

export function isCategoryEnabled(view: RecordView, memberId: string, category: NotificationCategory): boolean {
  return view.get(mutedCategories, { memberId, category }) === undefined;
}

/**
 * Returns the alerts that should be pending on the member's device, earliest first. Over the limit, the latest are
 * left out until a later call has room for them, and the shield reminder is always kept.
 */
export function listAlerts(view: RecordView, memberId: string, currentTime: Timestamp): Alert[] {
  const alerts = ALERT_SOURCES.flatMap((listSourceAlerts) => listSourceAlerts(view, memberId, currentTime)).filter(
    (alert) => alert.firesAt > currentTime && isCategoryEnabled(view, memberId, alert.category),
  );
  const alertsByPriority = sortBy(alerts, [(alert) => alert.category !== 'shield', 'firesAt']);
  return sortBy(alertsByPriority.slice(0, MAX_PENDING_ALERT_COUNT), 'firesAt');
}
