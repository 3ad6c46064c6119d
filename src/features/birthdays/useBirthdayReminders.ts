export function useBirthdayReminders(): void {}
