import { freeTextSchema, shortTextSchema } from '@foilio/domain/entities/fields';
import type { Service } from '@foilio/domain/entities/scheduling';
import type { ServiceTiming } from '@foilio/domain/scheduling/conflicts';
import { pickTiming } from '@foilio/domain/scheduling/processingGap';
import type { Recurrence } from '@foilio/domain/scheduling/recurrence';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { i18n } from '../../../core/i18n/i18n';

export const appointmentFormSchema = z
  .object({
    clientId: z.string().nullable(),
    /** Adds the sender of a booking request as a new client. */
    addsClient: z.boolean(),
    service: z.string().trim().pipe(shortTextSchema),
    serviceId: z.string().nullable(),
    date: z.string(),
    time: z.string(),
    // The steppers of these two fields produce only valid values.
    timing: z.custom<ServiceTiming>(),
    recurrence: z.custom<Recurrence>().nullable(),
    note: z.string().trim().pipe(freeTextSchema),
  })
  .refine(({ clientId, addsClient }) => clientId !== null || addsClient, {
    path: ['clientId'],
    error: () => i18n.t('appointments.form.clientRequired'),
  });

export type AppointmentFormValues = z.infer<typeof appointmentFormSchema>;
export type AppointmentFormState = UseFormReturn<AppointmentFormValues>;

export function getServiceValues(service: Service) {
  return { service: service.name, serviceId: service.id, timing: pickTiming(service) };
}
