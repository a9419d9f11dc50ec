/** The member card looks the same in both themes. */
export const memberCardColors = {
  gradient: ['#0A7550', '#063322'],
  text: '#FFFFFF',
  mutedText: '#DDF3E9',
  track: 'rgba(255, 255, 255, 0.2)',
  tierFill: '#FDE68A',
  tierText: '#713F12',
};

/** Scanners need dark modules on a light ground, also in the dark theme. */
export const qrCodeColors = { module: '#000000', background: '#FFFFFF' };

export const memberSizes = { qrCode: 232, actionTile: 64 };
