import * as v from 'valibot';
import { beforeEach, describe, expect, test } from 'vitest';
import { createExercise } from '../exercises/exerciseCommands.ts';
import { listEventItems } from '../hub/eventItems.ts';
import type { Member } from '../members/tables.ts';
import { listAlerts } from '../notifications/listAlerts.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { createEventFormSchema, MAX_SCHEDULED_EVENT_COUNT, type EventDetails } from './eventDetails.ts';
import { createScheduledEvent, setOccurrenceSkipped, updateScheduledEvent } from './scheduledEventCommands.ts';
import { scheduledEvents } from './tables.ts';

/** 23:00 server time on Tuesday 12 January. */
const FIRST_START = '2027-01-13T01:00:00.000Z';
const DETAILS: EventDetails = {
  kind: 'marshal',
  title: '',
  notes: '',
  startsAt: FIRST_START,
  intervalDays: null,
  reminderMinutes: 15,
};

let alliance: TestAlliance;

beforeEach(() => {
  alliance = new TestAlliance();
});

async function addEvent(fields: Partial<EventDetails> = {}): Promise<string> {
  const eventId = alliance.createId();
  await alliance.execute(createScheduledEvent, { eventId, details: { ...DETAILS, ...fields } });
  return eventId;
}

function listHubItemTypes({ id: memberId, rank }: Member = alliance.leader): string[] {
  const { view, currentTime } = alliance;
  return listEventItems({ view, currentTime, actor: { memberId, rank } }).map(({ type }) => type);
}

function listReminderTimes(): string[] {
  return listAlerts(alliance.view, alliance.leader.id, alliance.currentTime)
    .filter(({ category }) => category === 'eventReminder')
    .map(({ firesAt }) => firesAt);
}

describe('commands', () => {
  test('refuses an event without a name unless it is an Exercise', async () => {
    await expect(addEvent({ kind: 'other', title: ' ' })).rejects.toMatchObject({ code: 'invalidInput' });
  });

  test('refuses to skip an instant that is not a start', async () => {
    const input = {
      eventId: await addEvent({ intervalDays: 2 }),
      startsAt: '2027-01-14T01:00:00.000Z',
      isSkipped: true,
    };

    await expect(alliance.execute(setOccurrenceSkipped, input)).rejects.toMatchObject({ code: 'eventRescheduled' });
  });

  test('drops the skips that a new schedule no longer contains', async () => {
    const eventId = await addEvent({ intervalDays: 1 });
    for (const startsAt of ['2027-01-14T01:00:00.000Z', '2027-01-15T01:00:00.000Z']) {
      await alliance.execute(setOccurrenceSkipped, { eventId, startsAt, isSkipped: true });
    }

    await alliance.execute(updateScheduledEvent, { eventId, details: { ...DETAILS, intervalDays: 2 } });

    expect(alliance.view.get(scheduledEvents, { id: eventId })?.skippedStarts).toEqual(['2027-01-15T01:00:00.000Z']);
  });

  test('refuses an event beyond the limit', async () => {
    for (let index = 0; index < MAX_SCHEDULED_EVENT_COUNT; index += 1) await addEvent();

    await expect(addEvent()).rejects.toMatchObject({ code: 'tooManyEvents' });
  });

  test('deletes single events older than a week when another is added', async () => {
    await addEvent();
    const repeatingId = await addEvent({ intervalDays: 7 });
    alliance.currentTime = '2027-01-21T00:00:00.000Z';

    const newId = await addEvent({ startsAt: '2027-01-22T00:00:00.000Z' });

    expect(
      alliance.view
        .list(scheduledEvents)
        .map(({ id }) => id)
        .sort(),
    ).toEqual([repeatingId, newId]);
  });
});

test.each([
  [undefined, false],
  [FIRST_START, true],
])('with the stored start %s, the form’s validity for a past start is %s', (storedStart, isValid) => {
  expect(v.is(createEventFormSchema('2027-01-14T00:00:00.000Z', storedStart), DETAILS)).toBe(isValid);
});

describe('reminders', () => {
  test('fires the chosen lead before the start', async () => {
    await addEvent();

    expect(listReminderTimes()).toEqual(['2027-01-13T00:45:00.000Z']);
  });

  test('leaves out a skipped occurrence', async () => {
    const eventId = await addEvent({ intervalDays: 2 });

    await alliance.execute(setOccurrenceSkipped, { eventId, startsAt: FIRST_START, isSkipped: true });

    expect(listReminderTimes().slice(0, 2)).toEqual(['2027-01-15T00:45:00.000Z', '2027-01-17T00:45:00.000Z']);
  });

  test('schedules none for an event without a reminder', async () => {
    await addEvent({ reminderMinutes: null });

    expect(listReminderTimes()).toEqual([]);
  });
});

describe('the Hub', () => {
  test('lists only the events of the next seven days', async () => {
    await addEvent();
    await addEvent({ startsAt: '2027-01-19T10:00:00.000Z' });

    expect(listHubItemTypes()).toEqual(['scheduledEvent']);
  });
});

describe('a past Exercise', () => {
  let eventId: string;

  beforeEach(async () => {
    eventId = await addEvent();
    alliance.currentTime = '2027-01-13T10:00:00.000Z';
  });

  test('asks an officer for a record', () => {
    expect(listHubItemTypes()).toEqual(['unrecordedExercise']);
  });

  test('asks nothing of a member', () => {
    expect(listHubItemTypes(alliance.addMember())).toEqual([]);
  });

  test('is settled by a record of any boss on its game day', async () => {
    const record = { kind: 'plague', date: '2027-01-12', tier: 1, notes: '' } as const;

    await alliance.execute(createExercise, { exerciseId: alliance.createId(), ...record, entries: [] });

    expect(listHubItemTypes()).toEqual([]);
  });

  test('is settled by skipping it', async () => {
    await alliance.execute(setOccurrenceSkipped, { eventId, startsAt: FIRST_START, isSkipped: true });

    expect(listHubItemTypes()).toEqual([]);
  });

  test('stops asking after a week', () => {
    alliance.currentTime = '2027-01-20T01:00:00.000Z';

    expect(listHubItemTypes()).toEqual([]);
  });
});
