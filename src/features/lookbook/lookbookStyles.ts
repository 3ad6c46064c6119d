import type { ThemeColors } from '@foilio/domain/themes';

/** Lengths fit the width of A4 and the height of US Letter, so one layout serves both. */
export function buildLookbookCss(colors: ThemeColors): string {
  return `
    html { background: ${colors.background}; }
    .page { color: ${colors.text}; background: ${colors.background}; overflow-wrap: anywhere; }
    .sheet { position: absolute; inset: 0; display: flex; flex-direction: column; font-size: 12pt; line-height: 1.45; }
    .hero { color: ${colors.onHero}; background: ${colors.hero}; }
    img { display: block; object-fit: cover; }
    .overline { font-size: 10pt; font-weight: 600; letter-spacing: 0.14em; text-transform: uppercase; color: ${colors.accentText}; }
    .hero .overline { color: ${colors.heroAccent}; }
    .muted { color: ${colors.textMuted}; }
    .clamped { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
    .single-line { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }

    .cover { align-items: center; justify-content: center; gap: 7pt; padding: 36pt; text-align: center; }
    .cover-photo { width: 372pt; height: 465pt; border-radius: 186pt 186pt 12pt 12pt; }
    .logo { position: relative; flex: none; width: 84pt; height: 84pt; margin: -49pt 0 9pt; border: 4pt solid ${colors.hero}; border-radius: 50%;
      font: 600 28pt/76pt Fraunces, serif; color: ${colors.accentText}; background: ${colors.accentSurface}; }
    h1 { font-size: 42pt; line-height: 1.15; }
    .cover p { max-width: 100%; }

    .posts { flex: 1; display: grid; align-content: center; gap: 15pt 24pt; padding-top: 18pt; }
    .photos { display: flex; justify-content: center; gap: 1.5%; margin-bottom: 7pt; border-radius: 7pt; }
    .after-only { background: ${colors.surface}; }
    figure { position: relative; width: 49.25%; }
    figure img { width: 100%; aspect-ratio: 4 / 5; border-radius: 7pt; }
    figcaption { position: absolute; top: 0.8em; left: 0.8em; padding: 0.15em 0.8em; border-radius: 2em; font-size: 0.75em; font-weight: 600; color: #fff; background: rgba(0, 0, 0, 0.62); }
    article h2 { line-height: 1.2; }
    .spacious { grid-template: repeat(2, 339pt) / 444pt; justify-content: center; font-size: 11pt; }
    .spacious h2 { font-size: 16pt; }
    .compact { grid-template: repeat(3, 213pt) / repeat(2, 258pt); justify-content: center; font-size: 9pt; }
    .compact h2 { font-size: 12pt; }
    .posts .long-caption { font: 400 0.88em/1.3 Inter, sans-serif; -webkit-line-clamp: 4; }
    footer { display: flex; justify-content: space-between; gap: 24pt; padding: 0 30pt 21pt; font-size: 8pt; white-space: nowrap; }

    .about { flex: 1; min-height: 0; display: flex; flex-direction: column; justify-content: center; gap: 10pt; padding: 30pt 66pt; overflow: hidden; }
    .about h2 { font-size: 30pt; line-height: 1.15; }
    .about .overline { margin-top: 15pt; }
    .service { display: flex; justify-content: space-between; gap: 18pt; padding: 5pt 0; border-bottom: 0.75pt solid ${colors.border}; white-space: nowrap; }
    .booking { display: flex; align-items: center; gap: 30pt; padding: 36pt 66pt; }
    .booking h2 { font-size: 26pt; }
    .booking a { display: block; margin-top: 9pt; font-weight: 600; text-decoration: none; color: ${colors.heroAccent}; }
    .booking svg { flex: none; width: 150pt; height: 150pt; border-radius: 9pt; }`;
}
