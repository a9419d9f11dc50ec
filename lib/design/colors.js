// A tone is a status colour as `{ text, fill, border }`.

export const lightColors = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  subtle: '#F5F7FA',
  control: '#E9EEF5',
  border: '#D4DCE6',
  text: '#15202B',
  muted: '#5F6C7B',
  accent: '#0A7550',
  onAccent: '#FFFFFF',
  cloth: '#0A7550',
  rail: '#07402D',
  onCloth: '#FFFFFF',
  badge: '#C81E1E',
  onBadge: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.45)',
  tones: {
    neutral: { text: '#15202B', fill: '#E9EEF5', border: '#D4DCE6' },
    accent: { text: '#0A7550', fill: '#E1F4EC', border: '#0A7550' },
    warning: { text: '#713F12', fill: '#FEF3C7', border: '#D97706' },
    held: { text: '#581C87', fill: '#F3E8FF', border: '#9333EA' },
    info: { text: '#1E3A8A', fill: '#DBEAFE', border: '#2563EB' },
    danger: { text: '#991B1B', fill: '#FEE2E2', border: '#DC2626' },
  },
};

export const darkColors = {
  ...lightColors,
  background: '#000000',
  surface: '#0B0B0C',
  subtle: '#111114',
  control: '#151517',
  border: '#2B2B31',
  text: '#F5F5F5',
  muted: '#A1A1AA',
  accent: '#34C38F',
  onAccent: '#04140D',
  cloth: '#0B6545',
  rail: '#063322',
  scrim: 'rgba(0, 0, 0, 0.7)',
  tones: {
    neutral: { text: '#F5F5F5', fill: '#1D1D21', border: '#2B2B31' },
    accent: { text: '#34C38F', fill: '#0E2A1F', border: '#34C38F' },
    warning: { text: '#FDE68A', fill: '#33280C', border: '#F59E0B' },
    held: { text: '#D8B4FE', fill: '#29143B', border: '#A855F7' },
    info: { text: '#93C5FD', fill: '#14213D', border: '#3B82F6' },
    danger: { text: '#FCA5A5', fill: '#3B1212', border: '#EF4444' },
  },
};

export const illustrationColors = {
  pocket: '#04140D',
  cueBall: '#FFFFFF',
  rackBalls: ['#FBBF24', '#EF4444', '#3B82F6', '#F97316', '#111114', '#A855F7'],
};

/** `name` is a colour such as 'muted', or a tone, which stands for its text colour. */
export function getColor(colors, name) {
  return colors[name] ?? colors.tones[name].text;
}
