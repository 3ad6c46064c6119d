import type { Client } from '@foilio/domain/entities/clientBook';
import type { Appointment, BookingRequest } from '@foilio/domain/entities/scheduling';
import type { Stylist } from '@foilio/domain/entities/stylist';
import { fillSmsTemplate, type SmsSender } from '@foilio/domain/smsTemplate';
import { i18n } from '../../core/i18n/i18n';

export interface ConfirmationText {
  phone: string;
  body: string;
}

type ConfirmedAppointment = Pick<Appointment, 'start' | 'confirmedStart'> & {
  client: Pick<Client, 'name' | 'phone'> | null;
};
type UnansweredRequest = Pick<BookingRequest, 'name' | 'phone' | 'preferredStart'>;

/** The template for a start other than the one that the recipient expects, else undefined. */
function findChangeTemplate(
  { start, confirmedStart }: ConfirmedAppointment,
  request: UnansweredRequest | null,
): string | undefined {
  if (request && request.preferredStart !== start) {
    return i18n.t('today.messages.smsTemplates.acceptOtherTime');
  }
  const isMoved = confirmedStart !== null && confirmedStart !== start;
  return isMoved ? i18n.t('today.messages.smsTemplates.moved') : undefined;
}

/** Addresses the sender of `unansweredRequest`, else the client. Returns null without a phone. */
export function createConfirmationText(
  sender: SmsSender & Pick<Stylist, 'smsTemplate'>,
  appointment: ConfirmedAppointment,
  unansweredRequest: UnansweredRequest | null,
): ConfirmationText | null {
  const recipient = unansweredRequest ?? appointment.client;
  if (!recipient?.phone) return null;
  const template = findChangeTemplate(appointment, unansweredRequest) ?? sender.smsTemplate;
  return {
    phone: recipient.phone,
    body: fillSmsTemplate(template, sender, { name: recipient.name, start: appointment.start }),
  };
}
