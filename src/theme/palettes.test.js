import { CATEGORIES } from '../../core/categories.js';
import { CATEGORY_STYLES } from './categoryStyles.js';
import { darkColors, lightColors } from './palettes.js';

// WCAG 2.2, level AA.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const PAGE_SURFACES = ['background', 'surface', 'tile', 'cheapestSurface'];

/** Each text colour, with the backgrounds that it is drawn on. */
const TEXT_BACKGROUNDS = {
  text: PAGE_SURFACES,
  textSecondary: PAGE_SURFACES,
  primary: [...PAGE_SURFACES, 'border'],
  cheapest: PAGE_SURFACES,
  danger: [...PAGE_SURFACES, 'dangerSurface'],
  warning: ['warningSurface'],
  surface: ['cheapest'],
  onPrimary: ['primary'],
  onHeader: ['headerStart', 'headerEnd'],
  onHeaderSecondary: ['headerStart', 'headerEnd'],
  onChain: ['brand'],
  brand: ['brandSurface'],
  onInverse: ['inverseSurface'],
  onInverseAccent: ['inverseSurface'],
};

const parseHex = (color) => color.match(/\w\w/g).map((digits) => parseInt(digits, 16));

/** Returns the channels of the `rgba()` colour `overlay` drawn over the hex colour `base`. */
function blendColors(overlay, base) {
  const [red, green, blue, alpha] = overlay.match(/[\d.]+/g).map(Number);
  return [red, green, blue].map(
    (channel, index) => channel * alpha + parseHex(base)[index] * (1 - alpha),
  );
}

function getLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstChannels, secondChannels) {
  const luminances = [firstChannels, secondChannels].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const getHexContrast = (first, second) => getContrast(parseHex(first), parseHex(second));

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s palette', (scheme, colors) => {
  test.each(Object.entries(TEXT_BACKGROUNDS))('%s text is readable on %j', (name, backgrounds) => {
    const weakBackgrounds = backgrounds.filter(
      (background) => getHexContrast(colors[name], colors[background]) < MIN_TEXT_CONTRAST,
    );

    expect(weakBackgrounds).toEqual([]);
  });

  test.each([
    ['a header control', colors.headerControl, colors.headerStart],
    ['a camera control over a white picture', colors.cameraControl, '#FFFFFF'],
  ])('text is readable on %s', (_, overlay, base) => {
    const contrast = getContrast(parseHex(colors.onHeader), blendColors(overlay, base));

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('an unchecked checkbox is visible', () => {
    expect(getHexContrast(colors.outline, colors.surface)).toBeGreaterThan(MIN_GRAPHIC_CONTRAST);
  });

  test('every category has an icon colour that is visible', () => {
    const weakCategories = CATEGORIES.filter(
      (category) =>
        getHexContrast(CATEGORY_STYLES[category][scheme], colors.surface) < MIN_GRAPHIC_CONTRAST,
    );

    expect(weakCategories).toEqual([]);
  });
});

test('both palettes have the same tokens', () => {
  expect(Object.keys(darkColors).sort()).toEqual(Object.keys(lightColors).sort());
});
