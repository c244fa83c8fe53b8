export const eventsText = {
  title: 'Events',
} as const;
