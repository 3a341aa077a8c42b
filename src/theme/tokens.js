export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const radii = { sheet: 28, card: 16, tile: 14, stepper: 12, pill: 999 };

export const fonts = { regular: 'Rubik-Regular', medium: 'Rubik-Medium', bold: 'Rubik-Bold' };

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
};

export const MIN_TOUCH_SIZE = 44;

/** Text follows the system's text size up to this factor. */
export const MAX_FONT_SCALE = 2;

/** Headings are large already, so they grow less, as the platforms' own do. */
export const MAX_HEADING_FONT_SCALE = 1.6;

/** The limit for text in bars and tiles whose size is fixed, as in the platforms' own bars. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

/** Returns the padding under content that ends at the bottom of the window. */
export function getBottomPadding(insets) {
  return Math.max(spacing.lg, insets.bottom + spacing.xs);
}
