import { html, type SafeHtml } from '@foilio/domain/html';
import type { Content } from '../http/responses';
import { getGalleryPath } from '../paths';
import type { PublicProfile } from '../profile/publicProfile';
import { CREDIT, renderActionBar, renderTopBar } from './components';
import { renderPage } from './layout';
import { NO_POSTS_MESSAGE } from './portfolioPage';
import { renderChip, renderPostGrid } from './postComponents';

function renderTagFilters(
  { handle, posts }: PublicProfile,
  selectedTag?: string,
): SafeHtml | false {
  const tags = [...new Set(posts.flatMap(post => post.tags))].sort((left, right) =>
    left.localeCompare(right, 'en'),
  );
  if (tags.length === 0) return false;
  return html`<nav class="filters scrolling" aria-label="Filter looks">
    <ul class="chips">
      ${renderChip({ label: 'All', path: getGalleryPath(handle) }, !selectedTag)}
      ${tags.map(tag => renderChip({ label: tag, path: getGalleryPath(handle, tag) }, tag === selectedTag))}
    </ul>
  </nav>`;
}

export function renderGalleryPage(
  profile: PublicProfile,
  tag: string | undefined,
  publicUrl: string,
): Content {
  const posts = tag ? profile.posts.filter(post => post.tags.includes(tag)) : profile.posts;
  const heading = tag ?? 'All looks';
  return renderPage({
    profile,
    title: `${heading} · ${profile.businessName}`,
    linkPreview: {
      url: publicUrl + getGalleryPath(profile.handle, tag),
      description: `See the work of ${profile.businessName} and request a booking.`,
      imageUrl: posts[0] && publicUrl + posts[0].afterPath,
    },
    body: html`${renderTopBar(profile)}
      <main>
        <div class="container">
          <div class="row section-heading">
            <h1>${heading}</h1>
            <span class="muted price"
              >${posts.length} ${posts.length === 1 ? 'look' : 'looks'}</span
            >
          </div>
          ${renderTagFilters(profile, tag)}
          ${posts.length > 0 ? renderPostGrid(profile, posts) : NO_POSTS_MESSAGE}
        </div>
        ${CREDIT} ${renderActionBar(profile)}
      </main>`,
  });
}
