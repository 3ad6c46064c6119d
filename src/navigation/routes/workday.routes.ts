import type { LocalDate } from '@foilio/domain/time/localDate';

export type WorkdayRoutes = {
  BookingRequests: undefined;
  Services: undefined;
  ServiceEdit: { serviceId?: string } | undefined;
  StarterServices: undefined;
  WorkingHours: undefined;
  /** 0 is Sunday. `otherWeekdays` start selected to get the same hours. */
  WorkingDayEdit: { weekday: number; otherWeekdays?: number[] };
  /** `date` is the first day of new time off. */
  TimeOffEdit: { timeOffId?: string; date?: LocalDate } | undefined;
  MessageTemplate: undefined;
  Reminders: undefined;
};
