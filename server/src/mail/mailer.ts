import { SECOND_MS } from '@foilio/domain/time/durations';
import { createTransport } from 'nodemailer';

// nodemailer's defaults are minutes long, and the app waits for the result.
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from },
  );
  return {
    async sendEmail(email) {
      await transport.sendMail(email);
    },
  };
}
