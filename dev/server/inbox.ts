import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Email } from '../../server/src/mail/mailer';

export interface Inbox {
  smtpUrl: string;
  /** Newest first. */
  emails: Email[];
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps what it receives in memory. */
export async function startInbox(): Promise<Inbox> {
  const emails: Email[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const to = session.envelope.rcptTo.map(({ address }) => address).join(', ');
        emails.unshift({ to, subject, text, html: html || '' });
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    emails,
    close: () => new Promise(resolve => smtpServer.close(() => resolve())),
  };
}
