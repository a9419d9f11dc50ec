export const counterSizes = {
  rail: 3.5,
  pocket: 10,
  tileHeight: 112,
  wideTileHeight: 152,
  tileWidth: 200,
  goodsTileHeight: 64,
  goodsTileWidth: 104,
  /** The share of the window's height that the search field and goods tiles take. */
  quickAddHeightRatio: 0.4,
  stepperButtonWidth: 34,
  stepperHeight: 36,
  lineAmountWidth: 62,
  /** Below this width, footer buttons leave out their icons. */
  compactWidth: 380,
};

export const tileAmountType = { fontFamily: 'Inter_900Black', fontSize: 21, lineHeight: 26 };
export const feeAmountType = { fontFamily: 'Inter_900Black', fontSize: 24, lineHeight: 30 };

const TONE_BY_STATE = { paused: 'warning', held: 'held' };

/** The name of the text colour on a table in `state`. */
export function getTableTextColor(state) {
  return { free: 'text', in_use: 'onCloth', ...TONE_BY_STATE }[state];
}

export function getTableSurface(colors, state) {
  if (state === 'free') return { fill: colors.subtle, border: colors.border };
  return state === 'in_use' ? { fill: colors.cloth, border: colors.rail } : colors.tones[TONE_BY_STATE[state]];
}

const WINDOW_TONES = ['accent', 'info', 'warning', 'held'];

/** The tone of a rate window in its list and in the week preview. */
export function getWindowTone(windowIndex) {
  return WINDOW_TONES[windowIndex % WINDOW_TONES.length];
}
