import { html } from '@foilio/domain/html';
import { renderEmailLayout } from '../mail/emailLayout';
import type { Email } from '../mail/mailer';

const INSTRUCTIONS = 'It works once, for 10 minutes. If you didn’t ask for it, ignore this email.';

export function createSignInCodeEmail(to: string, code: string): Email {
  return {
    to,
    subject: `${code} is your Foilio code`,
    text: `Your Foilio sign-in code is ${code}.\n\n${INSTRUCTIONS}`,
    html: renderEmailLayout(
      'Your sign-in code',
      html`<p
          style="margin:18px 0;font-size:36px;line-height:42px;font-weight:600;letter-spacing:8px"
        >
          ${code}
        </p>
        <p style="margin:0">${INSTRUCTIONS}</p>`,
    ),
  };
}
