import type { RecordView } from '../records/recordStore.ts';
import { listStarts } from '../scheduledEvents/occurrences.ts';
import { scheduledEvents, type ScheduledEvent } from '../scheduledEvents/tables.ts';
import { listBusterDays, type BusterDay } from '../shields/busterDays.ts';
import { getReminderMinutes, getShieldReminderTime, getShieldStatus } from '../shields/shield.ts';
import { rosterSlots, stormMatches, type RosterRole, type StormMatch } from '../storms/tables.ts';
import { getWeekdayIndex } from '../time/calendar.ts';
import { addMinutes, type Timestamp } from '../time/timestamp.ts';
import { getPhaseAlert, hasPhaseAlert, listUpcomingPhases, type ArmsRacePhase } from '../timers/armsRace.ts';
import { listTrainDuties, type TrainDuty } from '../train/trainQueries.ts';

export const MATCH_REMINDER_MINUTES = 15;
/** Covers a week of a daily event for a member who does not open the app. */
const ALERT_COUNT_PER_EVENT = 7;

type AlertSubject =
  | { category: 'shield' }
  | { category: 'busterDay'; busterDay: BusterDay }
  | { category: 'matchReminder'; match: StormMatch; role: RosterRole }
  | { category: 'trainReminder'; duty: TrainDuty }
  | { category: 'eventReminder'; event: ScheduledEvent }
  | { category: 'armsRace'; phase: ArmsRacePhase };

export type Alert = AlertSubject & {
  /** Identifies the alert within its category. */
  readonly key: string;
  readonly firesAt: Timestamp;
  /** When the announced event happens. */
  readonly eventAt: Timestamp;
  /** The alert recurs every 168 hours, whatever the device's time zone does. */
  readonly repeatsWeekly?: boolean;
};

/** Returns a member's alerts in any order. Those that are past, muted or over the limit are removed afterwards. */
type AlertSource = (view: RecordView, memberId: string, currentTime: Timestamp) => Alert[];

function listShieldAlerts(view: RecordView, memberId: string, currentTime: Timestamp): Alert[] {
  const status = getShieldStatus(view, memberId, currentTime);
  if (!status || status.state === 'expired') return [];
  const firesAt = getShieldReminderTime(status.shield, getReminderMinutes(view, memberId));
  return [{ category: 'shield', key: status.endsAt, firesAt, eventAt: status.endsAt }];
}

/** A shield that drops during a buster day has its own reminder, so only a day that starts unshielded gets one. */
function listBusterDayAlerts(view: RecordView, memberId: string, currentTime: Timestamp): Alert[] {
  const reminderMinutes = getReminderMinutes(view, memberId);
  return listBusterDays(view, memberId, currentTime)
    .filter((busterDay) => busterDay.coverage === 'none')
    .map((busterDay) => ({
      category: 'busterDay',
      key: busterDay.gameDay,
      firesAt: addMinutes(busterDay.startsAt, -reminderMinutes),
      eventAt: busterDay.startsAt,
      busterDay,
    }));
}

function listMatchAlerts(view: RecordView, memberId: string): Alert[] {
  return view.listBy(rosterSlots, 'memberId', memberId).flatMap(({ matchId, role, hasWithdrawn }): Alert[] => {
    const match = view.get(stormMatches, { id: matchId });
    if (match?.preparation !== 'rostered' || hasWithdrawn) return [];
    const firesAt = addMinutes(match.startsAt, -MATCH_REMINDER_MINUTES);
    return [{ category: 'matchReminder', key: matchId, firesAt, eventAt: match.startsAt, match, role }];
  });
}

function listTrainAlerts(view: RecordView, memberId: string, currentTime: Timestamp): Alert[] {
  return listTrainDuties(view, memberId, currentTime).map((duty) => ({
    category: 'trainReminder',
    key: duty.date,
    firesAt: duty.remindsAt,
    eventAt: duty.departsAt,
    duty,
  }));
}

function listEventAlerts(view: RecordView, _memberId: string, currentTime: Timestamp): Alert[] {
  return view.list(scheduledEvents).flatMap((event) => {
    const { reminderMinutes } = event;
    if (reminderMinutes === null) return [];
    return listStarts(event, currentTime, ALERT_COUNT_PER_EVENT).map((startsAt): Alert => ({
      category: 'eventReminder',
      key: `${event.id}.${startsAt}`,
      firesAt: addMinutes(startsAt, -reminderMinutes),
      eventAt: startsAt,
      event,
    }));
  });
}

/** The theme table repeats each week, so the next occurrence of each chosen cell stands for all later ones. */
function listArmsRaceAlerts(view: RecordView, memberId: string, currentTime: Timestamp): Alert[] {
  const phaseAlert = getPhaseAlert(view, memberId);
  if (phaseAlert.phaseIndexes.length === 0 && phaseAlert.themes.length === 0) return [];
  return listUpcomingPhases(view, addMinutes(currentTime, phaseAlert.leadMinutes), 7)
    .filter((phase) => hasPhaseAlert(phaseAlert, phase))
    .map((phase) => ({
      category: 'armsRace',
      key: `${getWeekdayIndex(phase.gameDay)}.${phase.phaseIndex}`,
      firesAt: addMinutes(phase.startsAt, -phaseAlert.leadMinutes),
      eventAt: phase.startsAt,
      repeatsWeekly: true,
      phase,
    }));
}

export const ALERT_SOURCES: readonly AlertSource[] = [
  listShieldAlerts,
  listBusterDayAlerts,
  listMatchAlerts,
  listTrainAlerts,
  listEventAlerts,
  listArmsRaceAlerts,
];
