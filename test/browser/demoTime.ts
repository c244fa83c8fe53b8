/** Friday 18:46 in Berlin, 2 hours and 14 minutes before the demo's Desert Storm. */
export const DEMO_TIME = '2027-01-15T17:46:00.000Z';
