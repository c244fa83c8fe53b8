import type { DemoContext } from './demoContext.ts';
import { seedAnnouncements } from './seedAnnouncements.ts';
import { seedAttendance } from './seedAttendance.ts';
import { seedContributions } from './seedContributions.ts';
import { seedActivity } from './seedActivity.ts';
import { seedDiscord } from './seedDiscord.ts';
import { seedExercises } from './seedExercises.ts';
import { seedFallingActivity } from './seedFallingActivity.ts';
import { seedGoals } from './seedGoals.ts';
import { seedHive } from './seedHive.ts';
import { seedKudos } from './seedKudos.ts';
import { seedMemberHistory } from './seedMemberHistory.ts';
import { seedMembers } from './seedMembers.ts';
import { seedPacts } from './seedPacts.ts';
import { seedScheduledEvents } from './seedScheduledEvents.ts';
import { seedSeason } from './seedSeason.ts';
import { seedShields } from './seedShields.ts';
import { seedPlans } from './seedPlans.ts';
import { seedStorms } from './seedStorms.ts';
import { seedTrain } from './seedTrain.ts';

/** Run in order, so a function may read the records of those before it. */
export const FEATURE_SEEDS: readonly ((demo: DemoContext) => Promise<void>)[] = [
  // Members come first, since every other record refers to them.
  seedMembers,
  seedStorms,
  seedPlans,
  seedAttendance,
  seedExercises,
  seedShields,
  seedContributions,
  seedFallingActivity,
  seedTrain,
  seedKudos,
  seedDiscord,
  seedGoals,
  seedAnnouncements,
  seedPacts,
  seedSeason,
  seedScheduledEvents,
  // After the others, which treat every member as active.
  seedMemberHistory,
  seedHive,
  // Last, since it describes the records of the others.
  seedActivity,
];
