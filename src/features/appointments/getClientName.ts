import { i18n } from '../../core/i18n/i18n';
import type { AppointmentWithClient } from './appointments.repository';

export function getClientName({ client }: Pick<AppointmentWithClient, 'client'>): string {
  return client?.name ?? i18n.t('appointments.unknownClient');
}
