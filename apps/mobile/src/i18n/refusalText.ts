import type { RefusalCode } from '@alliance/core/registry/refusalCodes';

export const refusalText = {
  // Any request
  invalidInput: 'Something in that entry isn’t valid. Check it and try again.',
  notFound: 'It has been deleted in the meantime.',
  alreadyExists: 'It has been added already.',
  futureDate: 'That date is in the future.',
  offline: 'You’re offline. Try again when you have a connection.',
  rateLimited: 'Too many tries. Wait a few minutes and try again.',
  requestTooLarge: 'That’s too large to send.',
  serverUnavailable: 'The server isn’t answering. Try again in a moment.',
  storageFailed: 'This phone couldn’t store it. Free up some space and try again.',
  unexpectedError: 'Something went wrong. Try again.',
  unknownCommand: 'The server doesn’t support this yet.',

  // Permissions
  notSignedIn: 'Sign in again to continue.',
  notMember: 'You’re no longer in this alliance.',
  officerOnly: 'Only an R4 or R5 can do that.',
  leaderOnly: 'Only the R5 can do that.',
  selfOrOfficerOnly: 'Only an R4 or R5 can do that for someone else.',
  proRequired: 'That’s part of Pro.',

  // Accounts
  accountExists: 'You already have an account with this e-mail. Sign in, or reset your password.',
  accountNotFound: 'There’s no account with this e-mail yet. Create one instead.',
  invalidCode: 'That code is wrong or has expired. Check it, or ask for a new one.',
  invalidCredentials: 'That e-mail and password don’t match.',
  mailUnavailable: 'We couldn’t send the e-mail. Check the address and try again.',
  wrongPassword: 'That isn’t your current password.',

  // Alliance and members
  aliasTaken: '“{{alias}}” already means {{name}}. If they’re the same player, merge the two.',
  allianceFull: 'The member list is full at {{limit}}. Remove someone who has left first.',
  allianceHasOtherAccounts: 'Others still use this alliance. Make one of them R5 and leave instead.',
  alreadyInAlliance: 'You’re already in an alliance, or waiting to join one.',
  bothHaveAccounts: 'Both have an account. If they’re the same player, unlink the unused one first.',
  invalidInviteCode: 'No alliance has that code. Ask an officer for the current one.',
  lastLeader: 'The alliance needs an R5 with an account. Promote someone first.',
  memberHasAccount: '{{name}} is already linked to another account.',
  memberInactive: '{{name}} is no longer in the alliance.',
  nameTaken: 'Another member is already called {{name}}.',
  tooManyAliases: 'A member can have {{limit}} other names. Remove one first.',
  tooManyNotes: 'A member can have {{limit}} notes. Delete one first.',
  tooManyJoinRequests: 'This alliance has too many people waiting. Ask an officer to clear the list.',

  // Announcements and hive map
  hivePinUnnamed: 'A pin needs a member or a label.',
  hiveSpotTaken: 'X:{{x}} Y:{{y}} overlaps another pin. A base takes 3 by 3 tiles.',
  memberHasHivePin: '{{name}} has a pin already.',
  tooManyHivePins: 'The hive map holds {{limit}} pins. Remove one first.',
  tooManyPinned: 'You can pin {{limit}} announcements. Unpin one first.',

  // Attendance and Exercise
  exerciseExists: 'That day already has a record for this boss. Correct that one instead.',
  noShowNeedsStarter: '{{name}} wasn’t a starter, so can’t be a no-show.',
  timeOffOverlaps: 'These dates overlap time off that is already entered.',

  // Discord
  discordPostRejected: 'Discord refused the message. Use a webhook of a text channel, not of a forum.',
  discordUnreachable: 'Discord isn’t answering. Try again in a few minutes.',
  discordWebhookUnknown: 'Discord doesn’t know this webhook. Copy its address again, or create a new one.',

  // Kudos and train
  alreadyVoted: 'You’ve already voted for this day’s VIP.',
  kudosLimit: 'You’ve sent your {{limit}} kudos for this week. You get more on Monday.',
  kudosToSelf: 'Kudos are for your teammates, not for yourself.',
  vipIsConductor: '{{name}} is this train’s conductor, so can’t be its VIP too.',
  voteClosed: 'This VIP vote is closed.',

  // Battle plans
  buildingFull: 'A building holds {{limit}} players at most. Move someone out first.',
  buildingNotOpen: 'That building isn’t open yet in this stage.',
  factionChanged: 'That was for a different faction. Check the faction and try again.',
  judicatorsFull: 'There can be {{limit}} Judicators at most. Remove one first.',
  notStarter: '{{name}} isn’t a starter any more.',
  notSubstitute: '{{name}} isn’t a substitute any more.',
  planEmpty: 'Put at least one player on the map first.',
  savedPlansFull: 'You can keep {{limit}} saved plans. Delete one first.',

  // Pacts, seasons and scheduled events
  eventRescheduled: 'That event has been moved in the meantime.',
  pactExists: 'There’s an active pact with [{{tag}}] on that server already.',
  pactWithOwnAlliance: 'That’s your own tag. For an alliance on another server, enter its server.',
  tooManyEvents: 'You can schedule {{limit}} events at a time. Delete one first.',
  tooManyObjectives: 'The list holds {{limit}} objectives. Delete one first.',
  tooManyPacts: 'The list holds {{limit}} pacts. Delete an ended one first.',
  tooManySkips: 'You can skip at most {{limit}} dates. Move the event instead.',
  tooManyTargets: 'You can plan {{limit}} targets at a time. Delete one first.',
  // Scans
  scanAllowanceUsed: 'Your alliance has used all {{limit}} scans of this month.',
  scanExpired: 'This screenshot is no longer stored. Remove it and add it again.',
  scanFailed: 'Reading failed. No scan was used.',
  scanInProgress: 'This screenshot is still being read. Try again in a moment.',
  scanNoList: 'No list of players here. Take the screenshot with the list open.',
  scanNoOutcome: 'No scores here. Take the screenshot at the top of the results mail.',
  scanNotConfirmed: 'Check every highlighted row, then confirm the review.',
  scanNotImage: 'This isn’t a readable PNG, JPEG or WebP picture.',
  scanNotInReview:
    'Some of these screenshots were saved already, so your changes since then weren’t. Discard this scan and start again.',
  scanTimedOut: 'Reading took too long. No scan was used.',
  scanTooLarge: 'This picture is larger than {{megabytes}} MB or {{megapixels}} megapixels.',

  // Spreadsheets
  sheetEmpty: 'There’s nothing in this sheet.',
  sheetQuoteUnclosed: 'Row {{row}} opens a quotation mark that is never closed.',
  sheetTooComplex: 'This workbook is too complex. Save the sheet you need as CSV.',
  sheetTooLarge: 'This file is larger than {{limit}} MB.',
  sheetTooManyColumns: 'This sheet has more than {{limit}} columns.',
  sheetTooManyRows: 'This sheet has more than {{limit}} rows.',
  sheetUnpackedTooLarge: 'This workbook holds more than {{limit}} MB of data.',
  sheetUnreadable: 'This isn’t a readable CSV, XLSX or text file.',

  // Storms
  alreadyReplaced: 'That starter has been replaced already.',
  alreadyStarter: '{{name}} is a starter already.',
  canyonDisabled: 'Canyon Storm is turned off in the alliance settings.',
  deadlineAfterStart: 'Sign-ups must close before the match starts.',
  matchClosed: 'This match is closed. Reopen it to make changes.',
  matchExists: 'Team {{team}} already has this Storm that week.',
  matchHasScores: 'This match has scores, so its start must stay in the past.',
  matchNotInReview: 'Results can be entered from an hour after the start.',
  matchStarted: 'This match has already started.',
  noPreviousMatch: 'There was no match last week to copy from.',
  notRostered: '{{name}} isn’t on this roster.',
  rosterEmpty: 'Add at least one starter first.',
  rosteredInOtherTeam: '{{name}} is on team {{team}} this week.',
  signupsClosed: 'Sign-ups for this match are closed. Ask an officer.',
  startersFull: 'The starting line-up is full. Move someone out first.',
  substitutesFull: 'The bench is full. Move someone out first.',
} as const satisfies Record<RefusalCode, string>;
