import { toInstant } from '@foilio/domain/time/instant';
import { useId } from 'react';
import { useDevice } from '../../../core/device/DeviceServices';
import { useLocalQuery } from '../../../core/query/useLocalQuery';
import { useStylist } from '../../../core/session/useStylist';
import type { AppointmentEditParams } from '../../../navigation/routes/appointments.routes';
import { loadAppointmentDraft } from './loadAppointmentDraft';

/** Reads once for each opened form, so that a sync never replaces what is being typed. */
export function useAppointmentDraft(params: AppointmentEditParams) {
  const settings = useStylist();
  const { clock } = useDevice();
  return useLocalQuery({
    queryKey: ['appointmentDraft', useId(), params],
    tables: [],
    read: database =>
      loadAppointmentDraft({ database, settings, now: toInstant(clock.getNowMs()) }, params),
  });
}
