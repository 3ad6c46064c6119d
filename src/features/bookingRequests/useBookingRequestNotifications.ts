export function useBookingRequestNotifications(): void {}
