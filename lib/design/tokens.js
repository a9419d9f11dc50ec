import { Platform } from 'react-native';

export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32, xxxl: 40 };
export const radius = { small: 8, control: 12, card: 14, large: 18, pill: 999 };
export const breakpoints = { largePhone: 480, tablet: 768, desktop: 1180 };
export const iconSizes = { small: 14, medium: 18, large: 22, hero: 28 };

export const sizes = {
  border: 1,
  focusBorder: 2,
  touchTarget: 44,
  button: 48,
  chip: 34,
  iconTile: 36,
  row: 56,
  emptyStateIcon: 64,
  progressBar: 8,
  sheetWidth: 520,
  sheetSlide: 260,
  formWidth: 640,
  contentWidth: 1100,
  detailPaneWidth: 440,
  sideRailWidth: 104,
  scanner: 260,
};

export const opacity = { pressed: 0.7, disabled: 0.45 };
export const MAX_FONT_SCALE = 1.6;

/** A browser takes the weight of its Chinese fallback font from the style; a phone takes it from the Inter file. */
function getFallbackWeight(fontFamily) {
  return Platform.OS === 'web' && { fontWeight: /\d+/.exec(fontFamily)[0], fontSynthesis: 'none' };
}

function defineType(fontFamily, fontSize, lineHeight, extraStyle) {
  return { fontFamily, fontSize, lineHeight, ...getFallbackWeight(fontFamily), ...extraStyle };
}

const TABULAR = { fontVariant: ['tabular-nums'] };

export const typography = {
  figure: defineType('Inter_900Black', 34, 40, { ...TABULAR, letterSpacing: -0.6 }),
  title: defineType('Inter_900Black', 24, 30, { letterSpacing: -0.4 }),
  amount: defineType('Inter_800ExtraBold', 20, 26, { ...TABULAR, letterSpacing: -0.3 }),
  section: defineType('Inter_800ExtraBold', 17, 22),
  input: defineType('Inter_400Regular', 16, 22),
  strong: defineType('Inter_700Bold', 14, 20),
  number: defineType('Inter_700Bold', 14, 20, TABULAR),
  body: defineType('Inter_400Regular', 14, 20),
  control: defineType('Inter_700Bold', 13, 18),
  meta: defineType('Inter_600SemiBold', 12, 16),
  label: defineType('Inter_700Bold', 12, 16, { textTransform: 'uppercase', letterSpacing: 0.4 }),
  tab: defineType('Inter_700Bold', 11, 14),
};
