export const REFUSAL_CODES = [
  // Any request
  'invalidInput',
  'notFound',
  'alreadyExists',
  'futureDate',
  'offline',
  'rateLimited',
  'requestTooLarge',
  'serverUnavailable',
  'storageFailed',
  'unexpectedError',
  'unknownCommand',

  // Permissions
  'notSignedIn',
  'notMember',
  'officerOnly',
  'leaderOnly',
  'selfOrOfficerOnly',
  'proRequired',

  // Accounts
  'accountExists',
  'accountNotFound',
  'invalidCode',
  'invalidCredentials',
  'mailUnavailable',
  'wrongPassword',

  // Alliance and members
  'aliasTaken',
  'allianceFull',
  'allianceHasOtherAccounts',
  'alreadyInAlliance',
  'bothHaveAccounts',
  'invalidInviteCode',
  'lastLeader',
  'memberHasAccount',
  'memberInactive',
  'nameTaken',
  'tooManyAliases',
  'tooManyJoinRequests',
  'tooManyNotes',

  // Announcements and hive map
  'hivePinUnnamed',
  'hiveSpotTaken',
  'memberHasHivePin',
  'tooManyHivePins',
  'tooManyPinned',

  // Attendance and Exercise
  'exerciseExists',
  'noShowNeedsStarter',
  'timeOffOverlaps',

  // Discord
  'discordPostRejected',
  'discordUnreachable',
  'discordWebhookUnknown',

  // Kudos and train
  'alreadyVoted',
  'kudosLimit',
  'kudosToSelf',
  'vipIsConductor',
  'voteClosed',

  // Battle plans
  'buildingFull',
  'buildingNotOpen',
  'factionChanged',
  'judicatorsFull',
  'notStarter',
  'notSubstitute',
  'planEmpty',
  'savedPlansFull',

  // Pacts, seasons and scheduled events
  'eventRescheduled',
  'pactExists',
  'pactWithOwnAlliance',
  'tooManyEvents',
  'tooManyObjectives',
  'tooManyPacts',
  'tooManySkips',
  'tooManyTargets',
  // Scans
  'scanAllowanceUsed',
  'scanExpired',
  'scanFailed',
  'scanInProgress',
  'scanNoList',
  'scanNoOutcome',
  'scanNotConfirmed',
  'scanNotImage',
  'scanNotInReview',
  'scanTimedOut',
  'scanTooLarge',

  // Spreadsheets
  'sheetEmpty',
  'sheetQuoteUnclosed',
  'sheetTooComplex',
  'sheetTooLarge',
  'sheetTooManyColumns',
  'sheetTooManyRows',
  'sheetUnpackedTooLarge',
  'sheetUnreadable',

  // Storms
  'alreadyReplaced',
  'alreadyStarter',
  'canyonDisabled',
  'deadlineAfterStart',
  'matchClosed',
  'matchExists',
  'matchHasScores',
  'matchNotInReview',
  'matchStarted',
  'noPreviousMatch',
  'notRostered',
  'rosterEmpty',
  'rosteredInOtherTeam',
  'signupsClosed',
  'startersFull',
  'substitutesFull',
] as const;

export type RefusalCode = (typeof REFUSAL_CODES)[number];
