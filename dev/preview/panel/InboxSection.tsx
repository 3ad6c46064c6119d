import { useEffect, useState } from 'react';
import { TEST_LOGINS } from '../../seed/testLogins';
import { SERVER_URL } from '../serverUrl';

const POLL_INTERVAL_MS = 1500;
const VISIBLE_EMAIL_COUNT = 4;

export function InboxSection() {
  const [emails, setEmails] = useState<{ to: string; subject: string }[]>([]);
  useEffect(() => {
    const timer = setInterval(async () => {
      const response = await fetch(`${SERVER_URL}/dev/inbox.json`);
      setEmails(await response.json());
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <section>
        <h2>Test logins</h2>
        {TEST_LOGINS.map(({ email, description, handle }) => (
          <p key={email}>
            <code>{email}</code> {description} ·{' '}
            <a href={`${SERVER_URL}/@${handle}`} target="_blank">
              page
            </a>
          </p>
        ))}
      </section>
      <section>
        <h2>Inbox</h2>
        {emails.length === 0 && <p>Sign-in codes and booking emails arrive here.</p>}
        {emails.slice(0, VISIBLE_EMAIL_COUNT).map(({ to, subject }, index) => (
          <p key={index}>
            {subject} · {to}
          </p>
        ))}
      </section>
    </>
  );
}
