import { html } from '@foilio/domain/html';
import { renderEmailLayout, renderEmailPanel } from '../mail/emailLayout';
import type { Email } from '../mail/mailer';

const INSTRUCTIONS = 'It works once, for 10 minutes. If you didn’t ask for it, ignore this email.';

export function createSignInCodeEmail(to: string, code: string): Email {
  const codeElement = html`<div
    style="font-size:36px;line-height:42px;font-weight:600;letter-spacing:8px;text-align:center"
  >
    ${code}
  </div>`;
  return {
    to,
    subject: `${code} is your Foilio code`,
    text: `Your Foilio sign-in code is ${code}.\n\n${INSTRUCTIONS}`,
    html: renderEmailLayout(
      'Your sign-in code',
      html`${renderEmailPanel(codeElement)}
        <p style="margin:0">${INSTRUCTIONS}</p>`,
    ),
  };
}
