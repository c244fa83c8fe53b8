/** Keyed by the message of a valibot rule. A message of the form `key:limit` also supplies `limit`. */
export const validationText = {
  amountAmbiguous: 'This could mean two numbers. Type it in full.',
  amountNotWhole: 'Use a whole number, or add K, M or G.',
  amountTooLarge: 'That’s more than 12 digits.',
  amountUnreadable: 'Type a number, such as 48,300,000 or 48.3M.',
  endBeforeStart: 'The last day can’t be before the first.',
  tooManyDays: 'Enter at most {{limit}} days at a time.',
  emailCodeFormat: 'Enter the 6 digits from the e-mail.',
  emailFormat: 'Enter an e-mail address, such as name@example.com.',
  invalid: 'Check this value.',
  inviteCodeFormat: 'An invite code has 8 letters and digits.',
  required: 'Fill this in.',
  serverFormat: 'Enter the server number, such as 1284.',
  tagFormat: 'Use 2 to 5 letters or digits, such as WOLF.',
  timeZoneUnknown: 'Choose a timezone from the list.',
  tooLong: 'Use at most {{limit}} characters.',
  tooShort: 'Use at least {{limit}} characters.',
} as const;
