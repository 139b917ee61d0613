export const colors = {
  card: 'rgba(24,20,17,0.62)',
  cardBorder: 'rgba(255,240,220,0.05)',
  cardTopBorder: 'rgba(255,240,220,0.14)',
  tile: '#0f0d0a',
  dialog: '#1e1a15',
  /** Lighter than any card, over which it floats. */
  toast: '#3a3026',
  scrim: 'rgba(0,0,0,0.62)',
  /** The colour at the bottom of the backdrop. */
  background: '#12100d',
  divider: 'rgba(255,240,214,0.08)',
  outline: 'rgba(255,240,214,0.18)',
  transparent: 'transparent',

  text: '#f4efe6',
  /** Has a contrast of 4.5:1 on cards and on the lower backdrop, not on the top of the backdrop. */
  textSecondary: '#b8ae9a',
  onAccent: '#241705',

  accent: '#ffa028',
  accentFill: 'rgba(255,160,40,0.13)',
  accentBorder: 'rgba(255,160,40,0.55)',
  accentGlow: 'rgba(255,160,40,0.28)',
  accentClear: 'rgba(255,160,40,0)',
  secondSeries: '#27e7bb',
  success: '#58d68a',
  successFill: 'rgba(88,214,138,0.13)',
  warning: '#ffd05b',
  warningFill: 'rgba(255,208,91,0.13)',
  danger: '#ff8a7a',
  dangerFill: 'rgba(255,138,122,0.13)',
} as const;

export type ColorName = keyof typeof colors;

/** The backdrop's vertical gradient. assets/images/backdrop.png holds the same stops. */
export const backdropGradient = {
  colors: ['#5c3c22', '#2e2116', colors.background],
  positions: [0, 0.4, 1],
};

/** The colours of white and black piano keys in each state. */
export const keyColors = {
  idle: { whiteKey: '#3a342b', blackKey: '#0f0d0a' },
  range: { whiteKey: '#f3dcb6', blackKey: '#0f0d0a' },
  accent: { whiteKey: colors.accent, blackKey: '#8f5206' },
  secondSeries: { whiteKey: colors.secondSeries, blackKey: '#0d6450' },
  current: { whiteKey: '#ffffff', blackKey: '#ffffff' },
} as const;

export type KeyTone = keyof typeof keyColors;

export const timbreGradient = ['#6b4010', '#ffe2b0'];
