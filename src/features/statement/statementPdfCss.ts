import type { ThemeColors } from '@foilio/domain/themes';

export function buildStatementCss(colors: ThemeColors): string {
  return `
    .page { padding: 36pt 40pt; color: ${colors.text}; font-size: 9pt; line-height: 1.35; }
    header { padding-bottom: 12pt; border-bottom: 1.5pt solid ${colors.accent}; }
    h1 { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; font-size: 22pt; line-height: 1.2; overflow-wrap: anywhere; }
    h2 { margin: 14pt 0 4pt; font-size: 13pt; }
    h2:first-child { margin-top: 0; }
    .overline { font-size: 7.5pt; font-weight: 600; letter-spacing: 0.8pt; text-transform: uppercase; }
    header .overline { margin-bottom: 4pt; color: ${colors.accentText}; }
    .muted, thead, footer { color: ${colors.textMuted}; }
    .figures { display: flex; gap: 8pt; margin: 16pt 0; }
    .figure { flex: 1; padding: 12pt; border-radius: 8pt; background: ${colors.surface}; }
    .figure strong { display: block; font: 600 17pt Fraunces, serif; white-space: nowrap; }
    .figure.profit { background: ${colors.hero}; color: ${colors.onHero}; }
    .figure.profit .overline { color: ${colors.heroAccent}; }
    .figure.profit .loss { color: ${colors.heroDanger}; }
    table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
    th, td { padding: 5pt 6pt; border-bottom: 0.5pt solid ${colors.border}; text-align: right; }
    th { font-weight: inherit; }
    td { white-space: nowrap; }
    th:first-child { text-align: left; }
    thead th { vertical-align: bottom; font-weight: 600; }
    .summary { font-size: 10pt; }
    .monthly { font-size: 8pt; }
    .monthly th, .monthly td { padding: 3.5pt 4pt; }
    .dense .monthly { font-size: 6pt; }
    .dense .monthly th, .dense .monthly td { padding: 4.5pt 1.5pt; }
    .dense .figure strong { font-size: 12pt; }
    .total { font-weight: 600; }
    tr.total { background: ${colors.surface}; }
    .loss { color: ${colors.danger}; }
    .notes { margin-top: 14pt; font-size: 8pt; }
    footer {
      position: absolute; right: 40pt; bottom: 24pt; left: 40pt;
      display: flex; gap: 12pt; font-size: 7.5pt; white-space: nowrap;
    }
    footer span:first-child { flex: 1; overflow: hidden; text-overflow: ellipsis; }`;
}
