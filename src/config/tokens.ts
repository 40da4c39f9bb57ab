/** @file Design tokens: every colour, size and type style of the app. */

export const colors = {
  background: '#1C1A42',
  surface: '#2A2754',
  tabBar: '#211F26',
  text: '#FFFFFF',
  textSecondary: '#BDB8E0',
  textOnLight: '#211F26',
  placeholder: '#5F5C75',
  field: '#FFFFFF',
  accent: '#FFD700',
  accentLight: '#FFEE9C',
  accentDeep: '#FFA500',
  cardTop: 'rgba(255, 255, 255, 0.11)',
  cardBottom: 'rgba(255, 255, 255, 0.06)',
  border: 'rgba(255, 255, 255, 0.14)',
  divider: 'rgba(255, 255, 255, 0.09)',
  track: 'rgba(255, 255, 255, 0.16)',
  inset: 'rgba(14, 12, 40, 0.45)',
  scrim: 'rgba(8, 7, 24, 0.68)',
  dial: 'rgba(32, 27, 78, 0.92)',
  muted: '#8F88D6',
  heartRate: '#FF8FA3',
  hrv: '#7FE3D0',
  spo2: '#8CCBFF',
  breathing: '#C9B2FF',
  stress: '#C9B2FF',
  temperature: '#FFB98A',
  cycle: '#F59AC8',
  positive: '#86E3A8',
  warning: '#FFB98A',
  error: '#FF7A8A',
} as const;

export const stageColors = {
  awake: '#FFD9A8',
  rem: '#F59AC8',
  light: '#9DB4FF',
  deep: '#7C6BFF',
} as const;

export const zoneColors = ['#9DB4FF', '#7FE3D0', '#FFD700', '#FFA45C', '#FF7A8A'] as const;

export const mapColors = {
  land: '#262358',
  water: '#27448C',
  grid: 'rgba(255, 255, 255, 0.06)',
} as const;

export const SKY_STOP_OFFSETS = [0, 0.42, 0.72, 0.9] as const;

/** `hills` are ordered back to front. */
export const skies = {
  dawn: {
    stops: ['#34439E', '#6F66BE', '#E595B0', '#FFC79A'],
    hills: ['#C987BC', '#7A63BC', '#3D3588'],
    hasStars: true,
  },
  night: {
    stops: ['#0F1140', '#262772', '#51429E', '#9671C0'],
    hills: ['#5D4CA8', '#3F3688', '#2A2663'],
    hasStars: true,
  },
  dusk: {
    stops: ['#43307F', '#8B479A', '#E9789A', '#FFB08E'],
    hills: ['#BC69A6', '#774A9E', '#3F2F7C'],
    hasStars: true,
  },
  day: {
    stops: ['#2B55B5', '#4F7BD2', '#A6B4EE', '#FFDDB8'],
    hills: ['#9A94DC', '#6566C2', '#37398A'],
    hasStars: false,
  },
  /** The day sky with a lower horizon glow, so that white text above the hills stays legible. */
  deepDay: {
    stops: ['#244AA6', '#3461C0', '#5580D6', '#FFDDB8'],
    hills: ['#9A94DC', '#6566C2', '#37398A'],
    hasStars: false,
  },
} as const;

export type SkyName = keyof typeof skies;

export const sizes = {
  screenMargin: 20,
  cardGap: 12,
  cardPadding: 16,
  control: 54,
  touchTarget: 44,
  /** A screen below this width gets narrower layouts. */
  regularScreenWidth: 360,
} as const;

export const radii = { card: 20, button: 16, field: 12, sheet: 28, round: 999 } as const;

export const typography = {
  dial: { fontSize: 60, lineHeight: 66, fontWeight: '800', letterSpacing: -2 },
  title: { fontSize: 32, lineHeight: 39, fontWeight: '800', letterSpacing: -0.8 },
  value: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.6 },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.3 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400', color: colors.textSecondary },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400', color: colors.textSecondary },
} as const;

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 40;

/** Body text follows the system setting up to 200%; text that is already large grows less. */
export function getMaxFontScale(variant: keyof typeof typography): number {
  return Math.max(1, Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / typography[variant].fontSize));
}

/** Limits a headline or sheet title, so that a long word fits on one line. */
export const MAX_HEADING_FONT_SCALE = 1.7;

/** Limits the text of pills, segments and steppers, which cannot grow in width. */
export const MAX_COMPACT_FONT_SCALE = 1.4;

/** `hexColor` must have the form `#RRGGBB`. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
