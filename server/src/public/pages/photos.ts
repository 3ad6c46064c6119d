import { html, type SafeHtml } from '@foilio/domain/html';
import { VARIANT_WIDTHS, type VariantWidth } from '../../media/variants';
import type { PublicPost } from '../profile/publicProfile';
import { renderAttributes } from './attributes';
import { renderIcon } from './icons';

// The second entry of each caps phones at two pixels per point. A third doubles the download
// without a visible gain.
const FEATURE_SIZES = '(min-width: 768px) 496px, (min-resolution: 2.5dppx) 60vw, 90vw';
const GRID_SIZES = '(min-width: 768px) 320px, (min-resolution: 2.5dppx) 30vw, 45vw';

export function getVariantPath(mediaPath: string, width: VariantWidth): string {
  return `${mediaPath}?width=${width}`;
}

function renderSources(mediaPath: string, sizes: string): SafeHtml[] {
  const sourceSet = VARIANT_WIDTHS.map(width => `${getVariantPath(mediaPath, width)} ${width}w`);
  return renderAttributes({
    sizes,
    srcset: sourceSet.join(', '),
    src: getVariantPath(mediaPath, 400),
  });
}

export function getPostTitle({ caption, service }: PublicPost): string {
  return caption.trim() || (service?.name ?? 'Recent work');
}

export function renderGridPhoto({ afterPath }: PublicPost): SafeHtml {
  return html`<div class="grid-photo">
    <img class="photo" alt="" loading="lazy" ${renderSources(afterPath, GRID_SIZES)} />
  </div>`;
}

export function renderThumbnail({ afterPath }: PublicPost): SafeHtml {
  return html`<img
    class="thumbnail"
    alt=""
    width="52"
    height="65"
    src="${getVariantPath(afterPath, 200)}"
  />`;
}

/** A before-and-after slider, or the after photo alone when the post has no before photo. */
export function renderFeaturePhoto(post: PublicPost): SafeHtml {
  const title = getPostTitle(post);
  const afterSources = renderSources(post.afterPath, FEATURE_SIZES);
  if (!post.beforePath) {
    return html`<img class="photo" alt="${title}" fetchpriority="high" ${afterSources} />`;
  }
  return html`<div class="slider">
    <img
      class="photo before"
      alt="Before: ${title}"
      fetchpriority="high"
      ${renderSources(post.beforePath, FEATURE_SIZES)}
    />
    <img class="photo" alt="After: ${title}" fetchpriority="high" ${afterSources} />
    <span class="slider-label" aria-hidden="true">Before</span>
    <span class="slider-label" aria-hidden="true">After</span>
    <input type="range" min="0" max="100" value="50" aria-label="Compare before and after" />
    <span class="slider-handle">${renderIcon('compare')}</span>
  </div>`;
}
