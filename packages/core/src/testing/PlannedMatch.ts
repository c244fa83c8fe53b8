import range from 'lodash/range.js';
import type { StormType } from '../game/storms.ts';
import type { Member } from '../members/tables.ts';
import { getLineup, type Lineup } from '../plans/lineup.ts';
import type { PostId } from '../plans/maps.ts';
import { applyStrategy, assignPost } from '../plans/planCommands.ts';
import { proposeAssignments } from '../plans/proposeAssignments.ts';
import type { StrategyId } from '../plans/strategies.ts';
import { planAssignments, type PlanAssignment } from '../plans/tables.ts';
import { applyRosterProposal } from '../storms/rosterCommands.ts';
import type { StormMatch } from '../storms/tables.ts';
import { TestAlliance } from './TestAlliance.ts';

/** A match with a confirmed roster. Members are named `P1`, `P2` and so on, from the strongest to the weakest. */
export class PlannedMatch {
  readonly alliance: TestAlliance;
  readonly matchId: string;
  private readonly players: readonly Member[];

  private constructor(alliance: TestAlliance, matchId: string, players: readonly Member[]) {
    this.alliance = alliance;
    this.matchId = matchId;
    this.players = players;
  }

  /** The alliance has 30 players. The first `starterCount` start, and the next two are substitutes. */
  static async create(type: StormType, starterCount = 6): Promise<PlannedMatch> {
    const alliance = new TestAlliance();
    const players = range(1, 31).map((number) => alliance.addMember({ name: `P${number}`, heroPower: 1000 - number }));
    const planned = new PlannedMatch(alliance, (await alliance.addMatch({ type })).id, players);
    await planned.setRoster(range(1, starterCount + 1), [starterCount + 1, starterCount + 2]);
    return planned;
  }

  get match(): StormMatch {
    return this.alliance.getMatch(this.matchId);
  }

  get lineup(): Lineup {
    return getLineup(this.alliance.view, this.match);
  }

  /** Adds the match of the following week, without a roster. */
  async addNextMatch(type: StormType = this.match.type): Promise<PlannedMatch> {
    const { id } = await this.alliance.addMatch({ type, startsAt: '2027-01-22T20:00:00.000Z' });
    return new PlannedMatch(this.alliance, id, this.players);
  }

  getId(playerNumber: number): string {
    const player = this.players[playerNumber - 1];
    if (!player) throw new Error(`playerNumber is ${playerNumber}; the maximum is ${this.players.length}`);
    return player.id;
  }

  getKey(playerNumber: number): { matchId: string; memberId: string } {
    return { matchId: this.matchId, memberId: this.getId(playerNumber) };
  }

  getAssignment(playerNumber: number): PlanAssignment | undefined {
    return this.alliance.view.get(planAssignments, this.getKey(playerNumber));
  }

  setRoster(starterNumbers: readonly number[], substituteNumbers: readonly number[] = []): Promise<void> {
    return this.alliance.execute(applyRosterProposal, {
      matchId: this.matchId,
      basis: 'hero',
      slots: [...starterNumbers, ...substituteNumbers].map((number) => ({
        memberId: this.getId(number),
        role: starterNumbers.includes(number) ? ('starter' as const) : ('sub' as const),
      })),
    });
  }

  assignPost(playerNumber: number, postId: PostId, stageIndex = 0): Promise<void> {
    return this.alliance.execute(assignPost, { ...this.getKey(playerNumber), stageIndex, postId });
  }

  applyStrategy(strategyId: StrategyId): Promise<void> {
    const assignments = proposeAssignments(strategyId, this.lineup.faction, this.lineup.starters);
    return this.alliance.execute(applyStrategy, { matchId: this.matchId, strategyId, assignments });
  }
}
