import { useBirthdayReminders } from '../features/birthdays/useBirthdayReminders';
import { useBookingRequestNotifications } from '../features/bookingRequests/useBookingRequestNotifications';
import { useTimerNotifications } from '../features/formulas/useTimerNotifications';
import { usePurchaseUpdates } from '../features/plan/usePurchaseUpdates';
import { useSyncScheduler } from '../features/sync/useSyncScheduler';
import { useUploadQueue } from '../features/uploads/useUploadQueue';

/** The work that runs while an account is signed in, whichever screen is open. */
export function AccountTasks() {
  useSyncScheduler();
  useUploadQueue();
  useBirthdayReminders();
  useTimerNotifications();
  useBookingRequestNotifications();
  usePurchaseUpdates();
  return null;
}
