export const birthdays = {
  notificationTitle: 'It’s {{name}}’s birthday',
  notificationBody: 'A quick text goes a long way.',
} as const;
