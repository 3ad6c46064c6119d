import type { Service } from '@foilio/domain/entities/scheduling';
import type { Stylist } from '@foilio/domain/entities/stylist';
import { createFormatters, formatDuration } from '@foilio/domain/formatters';
import { html, type SafeHtml } from '@foilio/domain/html';
import { getInitials } from '@foilio/domain/text';
import { i18n } from '../../core/i18n/i18n';
import type { PhotoSide } from '../photos/photoReference';
import { isCaptionTitle } from '../posts/isCaptionTitle';
import { formatDisplayUrl } from '../shareLink/publicPageUrl';
import type { LookbookLayout } from './lookbookLayout';

const MAX_SERVICE_COUNT = 10;

/** Images are data URIs. */
export interface LookbookPost {
  caption: string;
  tags: string[];
  beforeImage: string | null;
  afterImage: string;
}

export interface LookbookContent {
  stylist: Stylist;
  services: Service[];
  posts: LookbookPost[];
  layout: LookbookLayout;
  coverImage: string;
  logoImage: string | null;
  pageUrl: string;
  qrCode: SafeHtml;
}

function renderCover({ stylist, posts, coverImage, logoImage }: LookbookContent): SafeHtml {
  const postCount = i18n.t('portfolio.lookbook.postCount', { count: posts.length });
  const logo = logoImage
    ? html`<img class="logo" src="${logoImage}" alt="" />`
    : html`<div class="logo">${getInitials(stylist.businessName)}</div>`;
  return html`<div class="sheet hero cover">
    <img class="cover-photo" src="${coverImage}" alt="" />
    ${logo}
    <p class="overline">${i18n.t('portfolio.lookbook.title')} · ${postCount}</p>
    <h1 class="clamped">${stylist.businessName}</h1>
    <p class="single-line">${stylist.location || `@${stylist.handle}`}</p>
  </div>`;
}

function renderPost({ caption, tags, beforeImage, afterImage }: LookbookPost): SafeHtml {
  const renderPhoto = (image: string, side: PhotoSide) =>
    html`<figure>
      <img src="${image}" alt="" />
      ${beforeImage && html`<figcaption>${i18n.t(`portfolio.photo.${side}`)}</figcaption>`}
    </figure>`;
  return html`<article>
    <div class="${beforeImage ? 'photos' : 'photos after-only'}">
      ${beforeImage && renderPhoto(beforeImage, 'before')} ${renderPhoto(afterImage, 'after')}
    </div>
    <h2 class="${isCaptionTitle(caption) ? 'clamped' : 'clamped long-caption'}">${caption}</h2>
    <p class="muted single-line">${tags.join(' · ')}</p>
  </article>`;
}

function renderPostPages({ stylist, posts, layout }: LookbookContent): SafeHtml[] {
  const { density, postsPerPage } = layout;
  return Array.from({ length: Math.ceil(posts.length / postsPerPage) }, (_, pageIndex) => {
    const pagePosts = posts.slice(pageIndex * postsPerPage, (pageIndex + 1) * postsPerPage);
    return html`<div class="sheet">
      <div class="posts ${density}">${pagePosts.map(renderPost)}</div>
      <footer class="muted">
        <span class="single-line">${stylist.businessName}</span><span>${pageIndex + 2}</span>
      </footer>
    </div>`;
  });
}

function renderServices({ stylist, services }: LookbookContent): SafeHtml {
  const { formatPrice } = createFormatters(stylist);
  const omittedCount = services.length - MAX_SERVICE_COUNT;
  const rows = services.slice(0, MAX_SERVICE_COUNT).map(
    ({ name, durationMin, priceCents }) =>
      html`<div class="service">
        <span class="single-line"
          >${name} <span class="muted">· ${formatDuration(durationMin)}</span></span
        >
        <strong>${priceCents !== null && formatPrice(priceCents)}</strong>
      </div>`,
  );
  return html`<p class="overline">${i18n.t('portfolio.lookbook.services')}</p>
    <div>${rows}</div>
    <p class="muted">
      ${omittedCount > 0 && i18n.t('portfolio.lookbook.moreServices', { count: omittedCount })}
    </p>`;
}

function renderBusinessPage(content: LookbookContent): SafeHtml {
  const { stylist, services, pageUrl, qrCode } = content;
  return html`<div class="sheet">
    <div class="about">
      <h2 class="clamped">${stylist.businessName}</h2>
      <p>${stylist.bio}</p>
      <p class="muted">@${stylist.handle}${stylist.location && ` · ${stylist.location}`}</p>
      ${services.length > 0 && renderServices(content)}
    </div>
    <div class="hero booking">
      ${qrCode}
      <div>
        <h2>${i18n.t('portfolio.lookbook.bookingTitle')}</h2>
        <p>${i18n.t('portfolio.lookbook.bookingPrompt')}</p>
        <a href="${pageUrl}">${formatDisplayUrl(pageUrl)}</a>
      </div>
    </div>
  </div>`;
}

/** Each page holds a fixed number of posts, so no photo splits across pages. */
export function renderLookbookPages(content: LookbookContent): SafeHtml[] {
  return [renderCover(content), ...renderPostPages(content), renderBusinessPage(content)];
}
