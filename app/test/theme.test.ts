import { PALETTES } from '../src/lib/theme';

function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

const GROUNDS = ['background', 'surface', 'fill', 'raised', 'accentFill'];
const PAIRS = [
  ...['ink', 'muted', 'accent', 'caution', 'danger'].flatMap((text) =>
    GROUNDS.map((ground) => [text, ground]),
  ),
  ['onAccent', 'accent'],
  ['caution', 'cautionFill'],
  ['danger', 'dangerFill'],
  ['ink', 'highlight'],
];

test.each(['light', 'dark'])('%s text has a contrast of 4.5 on each of its grounds', (scheme) => {
  const faint = PAIRS.filter((pair) => {
    const levels = pair.map((name) => luminance(PALETTES[scheme][name]) + 0.05);
    return Math.max(...levels) / Math.min(...levels) < 4.5;
  });
  expect(faint).toEqual([]);
});
