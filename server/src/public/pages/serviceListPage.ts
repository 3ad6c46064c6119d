import { html, type SafeHtml } from '@foilio/domain/html';
import type { Content } from '../http/responses';
import type { PublicPost, PublicProfile } from '../profile/publicProfile';
import { CREDIT, renderServiceList, renderTopBar } from './components';
import { renderPage } from './layout';
import { getPostTitle, renderThumbnail } from './photos';

export function renderSelectedPost(post: PublicPost): SafeHtml {
  return html`<div class="card row">
    ${renderThumbnail(post)}
    <div class="grow">
      <p class="overline">Your look</p>
      <strong class="truncate">${getPostTitle(post)}</strong>
    </div>
  </div>`;
}

export function renderServiceListPage(profile: PublicProfile, post?: PublicPost): Content {
  return renderPage({
    profile,
    title: `Choose a service · ${profile.businessName}`,
    body: html`${renderTopBar(profile, { title: 'Request booking', isNarrow: true })}
      <main>
        <div class="container narrow stack">
          ${post && renderSelectedPost(post)}
          <div>
            <h2 class="overline">Choose a service</h2>
            ${renderServiceList(profile, post?.id)}
          </div>
        </div>
        ${CREDIT}
      </main>`,
  });
}
