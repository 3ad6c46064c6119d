export type WorkdayRoutes = {
  BookingRequests: undefined;
  Services: undefined;
  WorkingHours: undefined;
  TimeOffEdit: { timeOffId?: string } | undefined;
  MessageTemplate: undefined;
};
