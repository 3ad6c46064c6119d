import { html, type SafeHtml } from '@foilio/domain/html';
import { DEFAULT_THEME_ID, getTheme } from '@foilio/domain/themes';
import { PRELOADED_FONT_PATHS } from '../assets/fonts';
import { getThemeAssets } from '../assets/themeAssets';
import type { Content } from '../http/responses';
import type { PublicProfile } from '../profile/publicProfile';
import { getInitial } from './components';
import { getVariantPath } from './photos';

interface LinkPreview {
  url: string;
  description: string;
  imageUrl: string | undefined;
}

interface Page {
  /** Absent on pages that belong to no stylist. */
  profile?: PublicProfile;
  title: string;
  /** Search engines index only pages that have one. */
  linkPreview?: LinkPreview;
  hasHero?: boolean;
  body: SafeHtml;
}

function getFaviconUrl(profile: PublicProfile | undefined): string {
  if (profile?.logoPath) return getVariantPath(profile.logoPath, 200);
  const { colors } = getTheme(profile?.themeId ?? DEFAULT_THEME_ID);
  const image = html`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">
    <rect width="32" height="32" rx="8" fill="${colors.hero}" />
    <text
      x="16"
      y="23"
      font-family="serif"
      font-size="21"
      text-anchor="middle"
      fill="${colors.heroAccent}"
    >
      ${getInitial(profile?.businessName ?? 'Foilio')}
    </text>
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(image.markup)}`;
}

function renderLinkPreview(title: string, { url, description, imageUrl }: LinkPreview): SafeHtml {
  return html`<link rel="canonical" href="${url}" />
    <meta name="description" content="${description}" />
    <meta property="og:type" content="website" />
    <meta property="og:url" content="${url}" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    ${imageUrl && html`<meta property="og:image" content="${imageUrl}" />`}
    <meta name="twitter:card" content="${imageUrl ? 'summary_large_image' : 'summary'}" />`;
}

export function renderPage({ profile, title, linkPreview, hasHero, body }: Page): Content {
  const { id: themeId, colors } = getTheme(profile?.themeId ?? DEFAULT_THEME_ID);
  const { elements, contentSecurityPolicy } = getThemeAssets(themeId);
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="${hasHero ? colors.hero : colors.background}" />
        <title>${title}</title>
        ${linkPreview ? renderLinkPreview(title, linkPreview) : html`<meta name="robots" content="noindex" />`}
        <link rel="icon" href="${getFaviconUrl(profile)}" />
        ${PRELOADED_FONT_PATHS.map(path => html`<link rel="preload" href="${path}" as="font" type="font/woff2" fetchpriority="low" crossorigin />`)}
        ${elements}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return {
    body: document.markup,
    headers: {
      'content-type': 'text/html; charset=utf-8',
      'content-security-policy': contentSecurityPolicy,
      'referrer-policy': 'same-origin',
    },
  };
}
