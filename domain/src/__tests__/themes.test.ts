import { THEMES } from '../themes';

const PAGE_TEXT_COLORS = ['text', 'textMuted', 'accentText', 'danger', 'warning', 'success'];
const TEXT_PAIRS = [
  ...PAGE_TEXT_COLORS.flatMap(color => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ...['text', 'textMuted', 'accentText'].map(color => [color, 'accentSurface']),
  ...['onHero', 'heroAccent', 'heroDanger'].map(color => [color, 'hero']),
  ['onPrimary', 'primary'],
  ['danger', 'dangerSurface'],
  ['warning', 'warningSurface'],
  ['success', 'successSurface'],
];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(digits => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const [darker, lighter] = hexColors.map(getLuminance).sort((left, right) => left - right);
  return (lighter + 0.05) / (darker + 0.05);
}

it('has 16 themes with the ids 1 to 16', () => {
  expect(THEMES.map(({ id }) => id)).toEqual(Array.from({ length: 16 }, (_, index) => index + 1));
});

it.each(THEMES)('keeps text contrast at 4.5:1 or more in $name', ({ colors }) => {
  expect(
    TEXT_PAIRS.filter(
      ([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5,
    ),
  ).toEqual([]);
});
