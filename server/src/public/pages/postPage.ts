import { html } from '@foilio/domain/html';
import type { Content } from '../http/responses';
import { getPostPath } from '../paths';
import type { PublicPost, PublicProfile } from '../profile/publicProfile';
import {
  CREDIT,
  formatServiceSummary,
  renderActionBar,
  renderButtonLink,
  renderTopBar,
} from './components';
import { renderPage } from './layout';
import { getPostTitle, renderFeaturePhoto } from './photos';
import {
  getPostBookingLink,
  getTitleClass,
  renderMorePosts,
  renderPostTags,
} from './postComponents';

const MAX_RELATED_POST_COUNT = 6;

/** Posts that share a tag with `post` come first. */
function listRelatedPosts({ posts }: PublicProfile, post: PublicPost): PublicPost[] {
  const countSharedTags = ({ tags }: PublicPost) =>
    tags.filter(tag => post.tags.includes(tag)).length;
  return posts
    .filter(({ id }) => id !== post.id)
    .sort((left, right) => countSharedTags(right) - countSharedTags(left))
    .slice(0, MAX_RELATED_POST_COUNT);
}

export function renderPostPage(
  profile: PublicProfile,
  post: PublicPost,
  publicUrl: string,
): Content {
  const title = getPostTitle(post);
  const { service } = post;
  const bookingLink = getPostBookingLink(profile, post);
  return renderPage({
    profile,
    title: `${title} · ${profile.businessName}`,
    linkPreview: {
      url: publicUrl + getPostPath(profile.handle, post.id),
      description: `Book this look with ${profile.businessName}.`,
      imageUrl: publicUrl + post.afterPath,
    },
    body: html`${renderTopBar(profile)}
      <main>
        <article class="container">
          <div class="feature">
            ${renderFeaturePhoto(post)}
            <div class="post-details stack">
              <h1 class="${getTitleClass(title)}">${title}</h1>
              ${
                service &&
                html`<div>
                  <strong>${service.name}</strong>
                  <p class="muted">${formatServiceSummary(profile, service)}</p>
                </div>`
              }
              ${renderPostTags(profile, post)} ${renderButtonLink(bookingLink)}
            </div>
          </div>
        </article>
        ${renderMorePosts(profile, listRelatedPosts(profile, post))} ${CREDIT}
        ${renderActionBar(profile, bookingLink)}
      </main>`,
  });
}
