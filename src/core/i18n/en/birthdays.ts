export const birthdays = {
  notificationTitle: 'It’s {{name}}’s birthday',
  notificationBody: 'A quick text goes a long way.',
  permissionTitle: 'Notifications are off.',
  permissionMessage: 'Turn them on for birthdays, processing timers and booking requests.',
  allowNotifications: 'Turn on notifications',
} as const;
