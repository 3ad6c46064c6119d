export const notifications = {
  off: 'Notifications are off.',
  purposes: {
    general: 'Turn them on for birthdays, processing timers and booking requests.',
    birthdays: 'Turn them on to get a reminder on each client’s birthday.',
    timer: 'This timer can’t alert you without them.',
  },
  allow: 'Turn on notifications',
} as const;
