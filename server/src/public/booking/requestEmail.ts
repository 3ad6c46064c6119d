import type { Post } from '@foilio/domain/entities/post';
import type { BookingRequest } from '@foilio/domain/entities/scheduling';
import type { Stylist } from '@foilio/domain/entities/stylist';
import { createFormatters } from '@foilio/domain/formatters';
import { html } from '@foilio/domain/html';
import { formatPhone } from '@foilio/domain/phone';
import { DEFAULT_THEME_ID, getTheme } from '@foilio/domain/themes';
import { renderEmailLayout } from '../../mail/emailLayout';
import type { Email } from '../../mail/mailer';

const INSTRUCTIONS = 'Open Foilio to accept it, choose another time or decline.';

const { colors } = getTheme(DEFAULT_THEME_ID);

function renderDetail(label: string, value: string) {
  // prettier-ignore
  return html`<div style="padding:10px 0;border-top:1px solid ${colors.border}">
    <div style="font-size:13px;color:${colors.textMuted}">${label}</div>
    <div style="font-size:16px;white-space:pre-line;word-break:break-word">${value}</div>
  </div>`;
}

export function createRequestEmail(
  to: string,
  stylist: Stylist,
  request: BookingRequest,
  post: Post | null,
): Email {
  const details = Object.entries({
    From: request.name,
    Mobile: formatPhone(request.phone, stylist.country),
    Service: request.service,
    When: createFormatters(stylist).formatDateTime(request.preferredStart),
    Look: post?.caption ?? '',
    Message: request.message,
  }).filter(([, value]) => value !== '');

  return {
    to,
    subject: `New booking request from ${request.name}`,
    text: [...details.map(detail => detail.join(': ')), '', INSTRUCTIONS].join('\n'),
    html: renderEmailLayout(
      'New booking request',
      html`${details.map(([label, value]) => renderDetail(label, value))}
        <p
          style="margin:14px 0 0;padding:14px;border-radius:14px;background:${colors.accentSurface}"
        >
          ${INSTRUCTIONS}
        </p>`,
    ),
  };
}
