import { html } from '@foilio/domain/html';
import { formatPhone } from '@foilio/domain/phone';
import { DEFAULT_THEME_ID, getTheme } from '@foilio/domain/themes';
import type { ServerDependencies } from '../../dependencies';
import { renderEmailLayout } from '../../mail/emailLayout';
import type { Email } from '../../mail/mailer';
import { findById, type PublicProfile } from '../profile/publicProfile';
import type { BookingRequestInput } from './submission';

const INSTRUCTIONS = 'Open Foilio to accept it, choose another time or decline.';

const { colors } = getTheme(DEFAULT_THEME_ID);

function renderDetail(label: string, value: string) {
  // prettier-ignore
  return html`<div style="padding:10px 0;border-top:1px solid ${colors.border}">
    <div style="font-size:13px;color:${colors.textMuted}">${label}</div>
    <div style="font-size:16px;white-space:pre-line;word-break:break-word">${value}</div>
  </div>`;
}

function createRequestEmail(to: string, profile: PublicProfile, input: BookingRequestInput): Email {
  const details = Object.entries({
    From: input.name,
    Mobile: formatPhone(input.phone, profile.country),
    Service: input.service,
    When: profile.formatters.formatDateTime(input.preferredStart),
    Look: findById(profile.posts, input.postId)?.caption ?? '',
    Message: input.message,
  }).filter(([, value]) => value !== '');

  return {
    to,
    subject: `New booking request from ${input.name}`,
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

/** Does nothing for an account without an email address. */
export async function sendRequestEmail(
  { pool, mailer }: ServerDependencies,
  profile: PublicProfile,
  input: BookingRequestInput,
): Promise<void> {
  const { rows } = await pool.query<{ email: string | null }>(
    'SELECT email FROM accounts WHERE stylist_id = $1',
    [profile.stylistId],
  );
  const address = rows[0]?.email;
  if (address) await mailer.sendEmail(createRequestEmail(address, profile, input));
}
