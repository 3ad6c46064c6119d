import { html, type SafeHtml } from '@foilio/domain/html';
import { getBookingPath, getGalleryPath, getPostPath } from '../paths';
import type { PublicPost, PublicProfile } from '../profile/publicProfile';
import { formatServiceSummary, type Link } from './components';
import { getPostTitle, renderGridPhoto } from './photos';

const MAX_LARGE_TITLE_LENGTH = 48;

export function getTitleClass(title: string): string {
  return title.length > MAX_LARGE_TITLE_LENGTH ? 'long-title' : '';
}

export function getPostBookingLink({ handle }: PublicProfile, post: PublicPost): Link {
  return { label: 'Book this look', path: getBookingPath(handle, { postId: post.id }) };
}

export function renderChip({ label, path }: Link, isCurrent = false): SafeHtml {
  return html`<li>
    <a href="${path}" ${isCurrent && html`aria-current="page"`}><span>${label}</span></a>
  </li>`;
}

export function renderPostTags({ handle }: PublicProfile, { tags }: PublicPost): SafeHtml | false {
  const chips = tags.map(tag => renderChip({ label: tag, path: getGalleryPath(handle, tag) }));
  return (
    chips.length > 0 &&
    html`<ul class="chips">
      ${chips}
    </ul>`
  );
}

export function renderPostGrid(profile: PublicProfile, posts: PublicPost[]): SafeHtml {
  const items = posts.map(
    post =>
      html`<li>
        <a href="${getPostPath(profile.handle, post.id)}">
          ${renderGridPhoto(post)}
          <strong class="truncate">${getPostTitle(post)}</strong>
          ${post.service && html`<span class="muted">${formatServiceSummary(profile, post.service)}</span>`}
        </a>
      </li>`,
  );
  return html`<ul class="grid">
    ${items}
  </ul>`;
}

export function renderMorePosts(profile: PublicProfile, posts: PublicPost[]): SafeHtml | false {
  if (posts.length === 0) return false;
  return html`<section class="container section">
    <div class="row section-heading">
      <h2>More looks</h2>
      <a class="link" href="${getGalleryPath(profile.handle)}">See all ${profile.posts.length}</a>
    </div>
    ${renderPostGrid(profile, posts)}
  </section>`;
}
