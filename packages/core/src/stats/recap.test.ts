import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { donations } from '../contributions/tables.ts';
import { kudosCounts } from '../kudos/tables.ts';
import { LAST_WEEK, StatsAlliance } from '../testing/StatsAlliance.ts';
import { addDays } from '../time/calendar.ts';
import { getAllianceRecap, getMemberRecap } from './recap.ts';

describe('getMemberRecap', () => {
  test('divides the recorded events by the events held', () => {
    const alliance = new StatsAlliance();
    const member = alliance.addPlayer('Pim');
    alliance.putExercise();
    alliance.putScore(alliance.putMatch(), member, 800);
    alliance.putScore(alliance.putMatch({ type: 'canyon' }), member, 900);

    const { participation } = getMemberRecap(alliance.context, member, LAST_WEEK);

    expect(participation).toEqual({ recordedCount: 2, heldCount: 3, ratio: 2 / 3 });
  });

  test('keeps a recorded zero apart from no record', () => {
    const alliance = new StatsAlliance();
    const member = alliance.addPlayer('Pim');
    alliance.putExercise();
    alliance.putScore(alliance.putMatch(), member, 0);

    expect(getMemberRecap(alliance.context, member, LAST_WEEK).results).toMatchObject([
      { isRecorded: false, placement: null },
      { isRecorded: true, placement: { value: 0 } },
    ]);
  });

  test('has no participation ratio in a week without events', () => {
    const alliance = new StatsAlliance();

    expect(getMemberRecap(alliance.context, alliance.addPlayer('Pim'), LAST_WEEK).participation.ratio).toBeNull();
  });

  test('leaves out the events held before the player joined', () => {
    const alliance = new StatsAlliance();
    const member = alliance.addPlayer('Pim', '2027-01-08T10:00:00.000Z');
    alliance.putExercise();
    alliance.putMatch();

    expect(getMemberRecap(alliance.context, member, LAST_WEEK).results).toMatchObject([{ event: { kind: 'desert' } }]);
  });

  test('leaves out the events held between leaving and returning', () => {
    const alliance = new StatsAlliance();
    const member = alliance.addMember({
      tenures: [
        { joinedAt: '2026-01-01T00:00:00.000Z', leftAt: '2027-01-05T10:00:00.000Z' },
        { joinedAt: '2027-01-08T10:00:00.000Z', leftAt: null },
      ],
    });
    for (const date of ['2027-01-04', '2027-01-06', '2027-01-09']) alliance.putExercise(date);

    expect(getMemberRecap(alliance.context, member, LAST_WEEK).participation.heldCount).toBe(2);
  });

  test('counts an imported score from before the member was added', () => {
    const alliance = new StatsAlliance();
    alliance.putScore(alliance.putMatch(), alliance.leader, 800);

    expect(getMemberRecap(alliance.context, alliance.leader, LAST_WEEK).participation.ratio).toBe(1);
  });

  test('places a score among the member’s own team only', () => {
    const alliance = new StatsAlliance();
    const member = alliance.addPlayer('Pim');
    const ownMatch = alliance.putMatch({ team: 'B' });
    alliance.putScore(ownMatch, member, 500);
    alliance.putScore(ownMatch, alliance.addPlayer('Orla'), 600);
    alliance.putScore(alliance.putMatch(), alliance.addPlayer('Ulf'), 900);

    expect(getMemberRecap(alliance.context, member, LAST_WEEK).results).toMatchObject([
      { match: ownMatch, placement: { value: 500, position: 2, fieldSize: 2 } },
    ]);
  });

  test('counts a Canyon board as a record without computing a total from it', () => {
    const alliance = new StatsAlliance();
    const member = alliance.addPlayer('Pim');
    alliance.putScore(alliance.putMatch({ type: 'canyon' }), member, 500, 'battle');

    expect(getMemberRecap(alliance.context, member, LAST_WEEK).results).toMatchObject([
      { isRecorded: true, placement: null },
    ]);
  });

  test('shows the Canyon total even when another board is higher', () => {
    const alliance = new StatsAlliance();
    const member = alliance.addPlayer('Pim');
    const match = alliance.putMatch({ type: 'canyon' });
    alliance.putScore(match, member, 0);
    alliance.putScore(match, member, 500, 'battle');

    expect(getMemberRecap(alliance.context, member, LAST_WEEK).results[0]?.placement?.value).toBe(0);
  });

  test('has no donation placement for a member whose donations were not recorded', () => {
    const alliance = new StatsAlliance();
    alliance.put(donations, { memberId: alliance.leader.id, week: LAST_WEEK, amount: 100 });

    expect(getMemberRecap(alliance.context, alliance.addPlayer('Pim'), LAST_WEEK).donations).toBeNull();
  });
});

describe('getAllianceRecap', () => {
  test('lists the three best of an event, including a member who has left since', () => {
    const alliance = new StatsAlliance();
    const exercise = alliance.putExercise();
    alliance.putScore(exercise, alliance.addPlayer('Ulf', '2026-01-01T00:00:00.000Z', '2027-01-10T00:00:00.000Z'), 40);
    for (const [index, name] of ['Pim', 'Orla', 'Tove'].entries())
      alliance.putScore(exercise, alliance.addPlayer(name), index + 1);

    const topPerformers = getAllianceRecap(alliance.context, LAST_WEEK).events[0]?.leaderboard.topPerformers;

    expect(topPerformers?.map(({ member }) => member.name)).toEqual(['Ulf', 'Tove', 'Orla']);
  });

  test('has no total for an event without scores', () => {
    const alliance = new StatsAlliance();
    alliance.putMatch();

    expect(getAllianceRecap(alliance.context, LAST_WEEK).events[0]?.leaderboard.total).toBeNull();
  });

  test('counts the result of each team', () => {
    const alliance = new StatsAlliance();
    alliance.putMatch({ result: 'win' });
    alliance.putMatch({ team: 'B', result: 'loss' });

    expect(getAllianceRecap(alliance.context, LAST_WEEK).stormResults).toEqual({
      winCount: 1,
      lossCount: 1,
      winRatio: 0.5,
    });
  });

  test('shows the kudos of that week only', () => {
    const alliance = new StatsAlliance();
    alliance.put(kudosCounts, { memberId: alliance.leader.id, week: LAST_WEEK, count: 3 });
    alliance.put(kudosCounts, { memberId: alliance.leader.id, week: '2026-12-28', count: 9 });

    expect(getAllianceRecap(alliance.context, LAST_WEEK).kudos).toMatchObject({
      total: 3,
      topPerformers: [{ value: 3 }],
    });
  });

  test('has the participation counts of all members added together', async () => {
    const playerArbitrary = fc.record({
      joinDayIndex: fc.integer({ min: -2, max: 7 }),
      values: fc.array(fc.option(fc.nat(3), { freq: 2 }), { minLength: 3, maxLength: 3 }),
    });
    await fc.assert(
      fc.property(fc.array(playerArbitrary, { maxLength: 8 }), (players) => {
        const alliance = new StatsAlliance();
        const events = [alliance.putExercise(), alliance.putMatch(), alliance.putMatch({ type: 'canyon' })];
        const addedMembers = players.map(({ joinDayIndex, values }, index) => {
          const member = alliance.addPlayer(`Player${index}`, `${addDays(LAST_WEEK, joinDayIndex)}T12:00:00.000Z`);
          for (const [eventIndex, event] of events.entries()) {
            const value = values[eventIndex];
            if (typeof value === 'number') alliance.putScore(event, member, value);
          }
          return member;
        });

        const { participation } = getAllianceRecap(alliance.context, LAST_WEEK);

        const results = addedMembers.flatMap((member) => getMemberRecap(alliance.context, member, LAST_WEEK).results);
        const scoreCount = players.flatMap(({ values }) => values).filter((value) => value !== null).length;
        expect(participation).toMatchObject({ recordedCount: scoreCount, heldCount: results.length });
      }),
      { seed: 9 },
    );
  });
});
