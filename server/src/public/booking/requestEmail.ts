import type { Post } from '@foilio/domain/entities/post';
import type { BookingRequest } from '@foilio/domain/entities/scheduling';
import type { Stylist } from '@foilio/domain/entities/stylist';
import { createFormatters } from '@foilio/domain/formatters';
import { html } from '@foilio/domain/html';
import { formatPhone } from '@foilio/domain/phone';
import { EMAIL_COLORS, renderEmailLayout, renderEmailPanel } from '../../mail/emailLayout';
import type { Email } from '../../mail/mailer';

const INSTRUCTIONS = 'Open Foilio to accept it, choose another time or decline.';

function renderDetail(label: string, value: string) {
  // prettier-ignore
  return html`<div style="margin-bottom:10px;padding-bottom:10px;border-bottom:1px solid ${EMAIL_COLORS.border}">
    <div style="font-size:13px;color:${EMAIL_COLORS.textMuted}">${label}</div>
    <div style="font-size:16px;white-space:pre-line;word-break:break-word">${value}</div>
  </div>`;
}

export function createRequestEmail(
  to: string,
  stylist: Stylist,
  request: BookingRequest,
  post: Post | null,
): Email {
  const start = createFormatters(stylist).formatDateTime(request.preferredStart);
  const summary = html`<div style="font:600 20px/26px Georgia,serif">${start}</div>
    <div style="margin-top:4px;word-break:break-word">${request.service}</div>`;
  const details = Object.entries({
    From: request.name,
    Mobile: formatPhone(request.phone, stylist.country),
    Look: post?.caption ?? '',
    Message: request.message,
  }).filter(([, value]) => value !== '');

  return {
    to,
    subject: `New booking request from ${request.name}`,
    text: [
      start,
      request.service,
      '',
      ...details.map(detail => detail.join(': ')),
      '',
      INSTRUCTIONS,
    ].join('\n'),
    html: renderEmailLayout(
      'New booking request',
      html`${renderEmailPanel(summary)}
        ${details.map(([label, value]) => renderDetail(label, value))}
        <p style="margin:16px 0 0">${INSTRUCTIONS}</p>`,
    ),
  };
}
