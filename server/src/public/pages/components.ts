import { formatDuration } from '@foilio/domain/formatters';
import { html, type SafeHtml } from '@foilio/domain/html';
import { getBookingPath, getPortfolioPath } from '../paths';
import type { PublicProfile, PublicService } from '../profile/publicProfile';
import { renderIcon, type IconName } from './icons';
import { getVariantPath } from './photos';

export interface Link {
  label: string;
  path: string;
}

interface Message {
  icon: IconName;
  isSuccess?: boolean;
  heading: SafeHtml;
  text: string;
  action?: Link;
}

export const CREDIT = html`<p class="credit muted">Made with <span class="serif">Foilio</span></p>`;

export function getInitial(businessName: string): string {
  const [firstGrapheme] = new Intl.Segmenter().segment(businessName);
  return firstGrapheme?.segment.toUpperCase() ?? '';
}

/** For example `3 h 15 min · from $240`. */
export function formatServiceSummary(
  { formatters }: PublicProfile,
  service: PublicService,
): string {
  const duration = formatDuration(service.durationMin);
  if (service.priceCents === null) return duration;
  if (service.priceCents === 0) return `${duration} · free`;
  return `${duration} · from\u00a0${formatters.formatPrice(service.priceCents)}`;
}

/** For example `Central Time`. */
export function formatTimeZoneName({ timeZone }: PublicProfile): string {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longGeneric',
  }).formatToParts();
  return parts.find(part => part.type === 'timeZoneName')?.value ?? timeZone;
}

export function renderAvatar({ logoPath, businessName }: PublicProfile): SafeHtml {
  return logoPath
    ? html`<img class="avatar" alt="" src="${getVariantPath(logoPath, 200)}" />`
    : html`<span class="avatar serif" aria-hidden="true">${getInitial(businessName)}</span>`;
}

function renderBrand(profile: PublicProfile): SafeHtml {
  return html`${renderAvatar(profile)}<span class="truncate">${profile.businessName}</span>`;
}

export function renderButtonLink({ label, path }: Link, variant: '' | 'secondary' = ''): SafeHtml {
  return html`<a class="button ${variant}" href="${path}">${label}</a>`;
}

function renderTitle({ businessName }: PublicProfile, title: string): SafeHtml {
  return html`<div class="top-title">
    <h1>${title}</h1>
    <p class="muted truncate">${businessName}</p>
  </div>`;
}

/** Shows `title` as the page's heading, or the stylist's brand without one. */
export function renderTopBar(
  profile: PublicProfile,
  { title, isNarrow }: { title?: string; isNarrow?: boolean } = {},
): SafeHtml {
  const portfolioPath = getPortfolioPath(profile.handle);
  return html`<header class="container top-bar ${isNarrow && 'narrow'}">
    <a class="back" href="${portfolioPath}" aria-label="Back to ${profile.businessName}"
      >${renderIcon('back')}</a
    >
    ${title ? renderTitle(profile, title) : html`<p class="brand row serif">${renderBrand(profile)}</p>`}
  </header>`;
}

export function renderActionBar(
  profile: PublicProfile,
  action: Link = { label: 'Request booking', path: getBookingPath(profile.handle) },
): SafeHtml {
  return html`<div class="action-bar">
    <div class="container row">
      <p class="brand row serif grow">${renderBrand(profile)}</p>
      ${renderButtonLink(action)}
    </div>
  </div>`;
}

export function renderMessage({ icon, isSuccess, heading, text, action }: Message): SafeHtml {
  return html`<div class="message">
    <span class="message-icon ${isSuccess && 'success'}">${renderIcon(icon)}</span>
    ${heading}
    <p>${text}</p>
    ${action && renderButtonLink(action)}
  </div>`;
}

function renderPrice({ formatters }: PublicProfile, priceCents: number): SafeHtml {
  return priceCents === 0
    ? html`<strong class="price">Free</strong>`
    : html`<span class="price"
        ><span class="muted">from</span>
        <strong>${formatters.formatPrice(priceCents)}</strong></span
      >`;
}

/** Each service links to its booking form. */
export function renderServiceList(profile: PublicProfile, postId?: string): SafeHtml {
  const items = profile.services.map(
    service =>
      html`<li>
        <a class="row" href="${getBookingPath(profile.handle, { serviceId: service.id, postId })}">
          <div class="grow">
            <strong>${service.name}</strong>
            <p class="muted">${formatDuration(service.durationMin)}</p>
          </div>
          ${service.priceCents !== null && renderPrice(profile, service.priceCents)}
          ${renderIcon('forward')}
        </a>
      </li>`,
  );
  return html`<ul class="services">
    ${items}
  </ul>`;
}
