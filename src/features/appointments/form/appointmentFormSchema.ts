import { freeTextSchema, shortTextSchema } from '@foilio/domain/entities/fields';
import type { Service } from '@foilio/domain/entities/scheduling';
import type { ServiceTiming } from '@foilio/domain/scheduling/conflicts';
import type { Recurrence } from '@foilio/domain/scheduling/recurrence';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { i18n } from '../../../core/i18n/i18n';

const appointmentFormSchema = z.object({
  clientId: z.string().nullable(),
  service: z.string().trim().pipe(shortTextSchema),
  serviceId: z.string().nullable(),
  date: z.string(),
  time: z.string(),
  // The steppers of these two fields produce only valid values.
  timing: z.custom<ServiceTiming>(),
  recurrence: z.custom<Recurrence>().nullable(),
  note: z.string().trim().pipe(freeTextSchema),
});

export type AppointmentFormValues = z.infer<typeof appointmentFormSchema>;
export type AppointmentFormState = UseFormReturn<AppointmentFormValues>;

/** Only a booking request can be saved without a client, because it then adds one. */
export function createAppointmentFormSchema(isBookingRequest: boolean) {
  return appointmentFormSchema.refine(({ clientId }) => isBookingRequest || clientId !== null, {
    path: ['clientId'],
    error: i18n.t('appointments.form.clientRequired'),
  });
}

export function pickTiming(source: ServiceTiming): ServiceTiming {
  const { durationMin, processingOffsetMin, processingDurationMin } = source;
  return { durationMin, processingOffsetMin, processingDurationMin };
}

export function getServiceValues(service: Service) {
  return { service: service.name, serviceId: service.id, timing: pickTiming(service) };
}
