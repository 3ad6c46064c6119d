import type { Instant } from '@foilio/domain/time/instant';

export type AppointmentRoutes = {
  AppointmentDetail: { appointmentId: string };
  /** `bookingRequestId` accepts that request. `isRebook` prefills the client's last service. */
  AppointmentEdit:
    | {
        appointmentId?: string;
        clientId?: string;
        start?: Instant;
        isRebook?: boolean;
        bookingRequestId?: string;
      }
    | undefined;
};
