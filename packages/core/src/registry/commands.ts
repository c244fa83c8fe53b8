import * as joinCommands from '../alliance/joinCommands.ts';
import * as profileCommands from '../alliance/profileCommands.ts';
import * as announcementCommands from '../announcements/announcementCommands.ts';
import * as attendanceCommands from '../attendance/attendanceCommands.ts';
import * as contributionCommands from '../contributions/contributionCommands.ts';
import * as discordCommands from '../discord/discordCommands.ts';
import * as exerciseCommands from '../exercises/exerciseCommands.ts';
import * as goalCommands from '../goals/goalCommands.ts';
import * as hiveCommands from '../hive/hiveCommands.ts';
import * as importCommands from '../imports/importCommands.ts';
import * as kudosCommands from '../kudos/kudosCommands.ts';
import * as templateCommands from '../matchTemplates/templateCommands.ts';
import * as aliasCommands from '../members/aliasCommands.ts';
import * as memberCommands from '../members/memberCommands.ts';
import * as mergeCommands from '../members/merge/mergeCommands.ts';
import * as noteCommands from '../members/noteCommands.ts';
import * as powerCommands from '../members/powerCommands.ts';
import * as notificationCommands from '../notifications/notificationCommands.ts';
import * as pactCommands from '../pacts/pactCommands.ts';
import * as scheduledEventCommands from '../scheduledEvents/scheduledEventCommands.ts';
import * as objectiveCommands from '../season/objectiveCommands.ts';
import * as seasonCommands from '../season/seasonCommands.ts';
import * as shieldCommands from '../shields/shieldCommands.ts';
import * as planCommands from '../plans/planCommands.ts';
import * as savedPlanCommands from '../plans/savedPlanCommands.ts';
import * as matchCommands from '../storms/matchCommands.ts';
import * as resultCommands from '../storms/resultCommands.ts';
import * as rosterCommands from '../storms/rosterCommands.ts';
import * as signupCommands from '../storms/signupCommands.ts';
import * as timerCommands from '../timers/timerCommands.ts';
import * as trainCommands from '../train/trainCommands.ts';

/** Every command that a phone may send. A `…Commands.ts` module exports commands and nothing else. */
export const COMMANDS = [
  ...Object.values(aliasCommands),
  ...Object.values(announcementCommands),
  ...Object.values(attendanceCommands),
  ...Object.values(contributionCommands),
  ...Object.values(discordCommands),
  ...Object.values(exerciseCommands),
  ...Object.values(goalCommands),
  ...Object.values(hiveCommands),
  ...Object.values(importCommands),
  ...Object.values(joinCommands),
  ...Object.values(kudosCommands),
  ...Object.values(matchCommands),
  ...Object.values(memberCommands),
  ...Object.values(mergeCommands),
  ...Object.values(noteCommands),
  ...Object.values(notificationCommands),
  ...Object.values(objectiveCommands),
  ...Object.values(pactCommands),
  ...Object.values(planCommands),
  ...Object.values(powerCommands),
  ...Object.values(profileCommands),
  ...Object.values(resultCommands),
  ...Object.values(rosterCommands),
  ...Object.values(savedPlanCommands),
  ...Object.values(scheduledEventCommands),
  ...Object.values(seasonCommands),
  ...Object.values(shieldCommands),
  ...Object.values(signupCommands),
  ...Object.values(templateCommands),
  ...Object.values(timerCommands),
  ...Object.values(trainCommands),
];

export type RegisteredCommand = (typeof COMMANDS)[number];
export type CommandName = RegisteredCommand['name'];

const commandsByName = new Map<string, RegisteredCommand>(COMMANDS.map((command) => [command.name, command]));

export function findCommand(name: string): RegisteredCommand | undefined {
  return commandsByName.get(name);
}
