import { darkPalette, heroPalette, lightPalette, type ColorName } from './palettes';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES: ColorName[] = ['background', 'card', 'inset'];
const TEXT_COLORS: ColorName[] = [
  'text',
  'textSecondary',
  'accent',
  'success',
  'warning',
  'danger',
];
const TEXT_ON_SURFACE: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap((text) =>
    SURFACES.map((surface): [ColorName, ColorName] => [text, surface]),
  ),
  ['onAction', 'action'],
  ['textSecondary', 'track'],
  ['textSecondary', 'warningTint'],
  ['accent', 'accentTint'],
  ['success', 'successTint'],
  ['warning', 'warningTint'],
  ['danger', 'dangerTint'],
];

/** The relative luminance of WCAG 2. */
function getLuminance(color: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string) {
  const luminances = [first, second].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each(Object.entries({ lightPalette, darkPalette, heroPalette }))(
  'every text colour of %s meets WCAG AA',
  (_, palette) => {
    const failingPairs = TEXT_ON_SURFACE.filter(
      ([text, surface]) => getContrast(palette[text], palette[surface]) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  },
);
