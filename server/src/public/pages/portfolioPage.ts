import { html, type SafeHtml } from '@foilio/domain/html';
import type { Content } from '../http/responses';
import { getPortfolioPath, getPostPath } from '../paths';
import type { PublicPost, PublicProfile } from '../profile/publicProfile';
import {
  CREDIT,
  formatServiceSummary,
  renderActionBar,
  renderAvatar,
  renderMessage,
  renderServiceList,
} from './components';
import { renderIcon } from './icons';
import { renderPage } from './layout';
import { getPostTitle, renderFeaturePhoto } from './photos';
import {
  getPostBookingLink,
  getTitleClass,
  renderMorePosts,
  renderPostTags,
} from './postComponents';

// Keeps the services within reach. The gallery page lists every post.
const MAX_GRID_POST_COUNT = 12;
const MAX_LARGE_NAME_LENGTH = 28;

export const NO_POSTS_MESSAGE = renderMessage({
  icon: 'scissors',
  heading: html`<h2>Photos are on their way</h2>`,
  text: 'There are no looks here yet, but you can already request a booking.',
});

function renderHero(profile: PublicProfile): SafeHtml {
  return html`<header class="hero ${profile.posts.length > 0 && 'overlapped'}">
    <div class="container">
      ${renderAvatar(profile)}
      <h1 class="${profile.businessName.length > MAX_LARGE_NAME_LENGTH && 'long-name'}">
        ${profile.businessName}
      </h1>
      ${profile.bio && html`<p class="bio">${profile.bio}</p>`}
      ${profile.location && html`<div class="location">${renderIcon('location')}${profile.location}</div>`}
    </div>
  </header>`;
}

function renderFeaturedPost(profile: PublicProfile, post: PublicPost): SafeHtml {
  const title = getPostTitle(post);
  const bookingLink = getPostBookingLink(profile, post);
  return html`<section class="container">
    <div class="feature">
      ${renderFeaturePhoto(post)}
      <div class="feature-details">
        <p class="overline">Latest look</p>
        <a class="grow" href="${getPostPath(profile.handle, post.id)}">
          <h2 class="feature-title ${getTitleClass(title)}">${title}</h2>
          ${post.service && html`<p class="muted">${formatServiceSummary(profile, post.service)}</p>`}
        </a>
        ${renderPostTags(profile, post)}
        <a class="button secondary small" href="${bookingLink.path}">${bookingLink.label}</a>
      </div>
    </div>
  </section>`;
}

function renderServices(profile: PublicProfile): SafeHtml {
  return html`<section class="container section">
    <div class="row section-heading"><h2>Services and prices</h2></div>
    ${renderServiceList(profile)}
  </section>`;
}

export function renderPortfolioPage(profile: PublicProfile, publicUrl: string): Content {
  const [featuredPost, ...otherPosts] = profile.posts;
  const imagePath = featuredPost?.afterPath ?? profile.logoPath;
  return renderPage({
    profile,
    title: profile.businessName,
    hasHero: true,
    linkPreview: {
      url: publicUrl + getPortfolioPath(profile.handle),
      description: [profile.bio, profile.location, 'See the work and request a booking.']
        .filter(Boolean)
        .join(' · '),
      imageUrl: imagePath ? publicUrl + imagePath : undefined,
    },
    body: html`${renderHero(profile)}
      <main>
        ${featuredPost ? renderFeaturedPost(profile, featuredPost) : html`<div class="container centered">${NO_POSTS_MESSAGE}</div>`}
        ${renderMorePosts(profile, otherPosts.slice(0, MAX_GRID_POST_COUNT))}
        ${profile.services.length > 0 && renderServices(profile)} ${CREDIT}
        ${renderActionBar(profile)}
      </main>`,
  });
}
