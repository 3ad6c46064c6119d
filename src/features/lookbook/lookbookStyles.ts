import type { ThemeColors } from '@foilio/domain/themes';

/** Lengths are in cqw, hundredths of the page's width, so a web view's print scale has no effect. */
export function buildLookbookCss(colors: ThemeColors): string {
  return `
    html { background: ${colors.background}; }
    .page { container-type: inline-size; color: ${colors.text}; background: ${colors.background}; overflow-wrap: anywhere; }
    .sheet { position: absolute; inset: 0; display: flex; flex-direction: column; font-size: 2cqw; line-height: 1.45; }
    .hero { color: ${colors.onHero}; background: ${colors.hero}; }
    img { display: block; object-fit: cover; }
    .overline { font-size: 1.7cqw; font-weight: 600; letter-spacing: 0.14em; text-transform: uppercase; color: ${colors.accentText}; }
    .hero .overline { color: ${colors.heroAccent}; }
    .muted { color: ${colors.textMuted}; }
    .clamped { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
    .single-line { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }

    .cover { align-items: center; justify-content: center; gap: 1.2cqw; padding: 6cqw; text-align: center; }
    .cover-photo { width: 62cqw; height: 77.5cqw; border-radius: 31cqw 31cqw 2cqw 2cqw; }
    .logo { position: relative; flex: none; width: 14cqw; height: 14cqw; margin: -8.2cqw 0 1.5cqw; border: 0.7cqw solid ${colors.hero}; border-radius: 50%;
      font: 600 4.6cqw/12.6cqw Fraunces, serif; color: ${colors.accentText}; background: ${colors.accentSurface}; }
    h1 { font-size: 7cqw; line-height: 1.15; }
    .cover p { max-width: 100%; }

    .posts { flex: 1; display: grid; align-content: center; gap: 2.5cqw 4cqw; padding-top: 3cqw; }
    .photos { display: flex; justify-content: center; gap: 1.5%; margin-bottom: 1.1cqw; border-radius: 1.2cqw; }
    .photos:has(figure:only-child) { background: ${colors.surface}; }
    figure { position: relative; width: 49.25%; }
    figure img { width: 100%; aspect-ratio: 4 / 5; border-radius: 1.2cqw; }
    figcaption { position: absolute; top: 0.8em; left: 0.8em; padding: 0.15em 0.8em; border-radius: 2em; font-size: 0.75em; font-weight: 600; color: #fff; background: rgba(0, 0, 0, 0.62); }
    article h2 { line-height: 1.2; }
    .spacious { grid-template: repeat(2, 56.5cqw) / 74cqw; justify-content: center; font-size: 1.8cqw; }
    .spacious h2 { font-size: 2.6cqw; }
    .compact { grid-template: repeat(3, 35.5cqw) / repeat(2, 43cqw); justify-content: center; font-size: 1.5cqw; }
    .compact h2 { font-size: 2cqw; }
    .posts .long-caption { font: 400 0.88em/1.3 Inter, sans-serif; -webkit-line-clamp: 4; }
    footer { display: flex; justify-content: space-between; gap: 4cqw; padding: 0 5cqw 3.5cqw; font-size: 1.4cqw; white-space: nowrap; }

    .about { flex: 1; min-height: 0; display: flex; flex-direction: column; justify-content: center; gap: 1.6cqw; padding: 5cqw 11cqw; overflow: hidden; }
    .about h2 { font-size: 5cqw; line-height: 1.15; }
    .about .overline { margin-top: 2.5cqw; }
    .service { display: flex; justify-content: space-between; gap: 3cqw; padding: 0.9cqw 0; border-bottom: 0.15cqw solid ${colors.border}; white-space: nowrap; }
    .booking { display: flex; align-items: center; gap: 5cqw; padding: 6cqw 11cqw; }
    .booking h2 { font-size: 4.4cqw; }
    .booking a { display: block; margin-top: 1.5cqw; font-weight: 600; text-decoration: none; color: ${colors.heroAccent}; }
    .booking svg { flex: none; width: 25cqw; height: 25cqw; border-radius: 1.5cqw; }`;
}
