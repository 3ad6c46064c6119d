import type { Client } from '@foilio/domain/entities/clientBook';
import type { BookingRequest } from '@foilio/domain/entities/scheduling';
import type { Stylist } from '@foilio/domain/entities/stylist';
import { fillSmsTemplate, type SmsSender } from '@foilio/domain/smsTemplate';
import type { Instant } from '@foilio/domain/time/instant';
import { i18n } from '../../core/i18n/i18n';

export interface ConfirmationText {
  phone: string;
  body: string;
}

/**
 * The reply to `unansweredRequest` goes to the visitor who sent it, and says when `start` is not
 * the time that they asked for. Returns null when the recipient has no phone.
 */
export function createConfirmationText(
  sender: SmsSender & Pick<Stylist, 'smsTemplate'>,
  { start, client }: { start: Instant; client: Pick<Client, 'name' | 'phone'> | null },
  unansweredRequest: Pick<BookingRequest, 'name' | 'phone' | 'preferredStart'> | null,
): ConfirmationText | null {
  const recipient = unansweredRequest ?? client;
  if (!recipient?.phone) return null;
  const isRescheduled = unansweredRequest !== null && unansweredRequest.preferredStart !== start;
  const template = isRescheduled
    ? i18n.t('today.messages.smsTemplates.acceptOtherTime')
    : sender.smsTemplate;
  return {
    phone: recipient.phone,
    body: fillSmsTemplate(template, sender, { name: recipient.name, start }),
  };
}
