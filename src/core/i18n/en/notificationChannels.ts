/** Shown in Android's notification settings. */
export const notificationChannels = {
  bookingRequests: 'Booking requests',
  reminders: 'Birthdays',
  timers: 'Processing timers',
} as const;
