import { html } from '@foilio/domain/html';
import type { Content } from '../http/responses';
import { getPortfolioPath } from '../paths';
import type { PublicProfile } from '../profile/publicProfile';
import { CREDIT, renderMessage, renderTopBar } from './components';
import type { IconName } from './icons';
import { renderPage } from './layout';

function renderMessagePage(
  icon: IconName,
  title: string,
  text: string,
  profile?: PublicProfile,
): Content {
  const action = profile && { label: 'See the portfolio', path: getPortfolioPath(profile.handle) };
  return renderPage({
    profile,
    title,
    body: html`${profile && renderTopBar(profile, { isNarrow: true })}
      <main>
        <div class="container centered">
          ${renderMessage({ icon, heading: html`<h1>${title}</h1>`, text, action })}
        </div>
        ${CREDIT}
      </main>`,
  });
}

export function renderErrorPage(statusCode: number): Content {
  if (statusCode === 404) {
    return renderMessagePage(
      'scissors',
      'Page not found',
      'Check the link for a typo, or ask your stylist to send it again.',
    );
  }
  if (statusCode < 500) {
    return renderMessagePage(
      'alert',
      'That didn’t go through',
      'Go back, check what you entered and try again.',
    );
  }
  return renderMessagePage(
    'alert',
    'Something went wrong',
    'The problem is on our side. Wait a moment, then reload this page.',
  );
}

export function renderPostNotFoundPage(profile: PublicProfile): Content {
  return renderMessagePage(
    'scissors',
    'This look isn’t here',
    `It may have been taken down. ${profile.businessName} has more to show you.`,
    profile,
  );
}

export function renderRequestNotFoundPage(profile: PublicProfile): Content {
  return renderMessagePage(
    'calendarCross',
    'Request not found',
    `The link is incomplete, or the request was removed. Contact ${profile.businessName} if you expected an appointment.`,
    profile,
  );
}
