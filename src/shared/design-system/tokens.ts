export type Tone = 'green' | 'blue' | 'orange' | 'purple' | 'yellow' | 'red' | 'neutral';

export interface Palette {
  page: string;
  card: string;
  fill: string;
  border: string;
  /** A selected segment on `fill`. */
  raised: string;
  heading: string;
  body: string;
  muted: string;
  primary: string;
  /** Text and icons on `primary`, `danger`, `banner` and the gradients. */
  onPrimary: string;
  danger: string;
  banner: string;
  scrim: string;
  star: string;
  /** Each tone's text colour, and the tint that it sits on. */
  tones: Record<Tone, {text: string; tint: string}>;
}

const fixedColors = {primary: '#15803D', onPrimary: '#FFFFFF', danger: '#B91C1C', star: '#EAB308'};

export const lightPalette: Palette = {
  ...fixedColors,
  page: '#F9FAFB',
  card: '#FFFFFF',
  fill: '#F3F4F6',
  border: '#E5E7EB',
  raised: '#FFFFFF',
  heading: '#111827',
  body: '#4B5563',
  muted: '#646B78',
  banner: '#111827',
  scrim: 'rgba(17, 24, 39, 0.5)',
  tones: {
    green: {text: '#15803D', tint: '#F0FDF4'},
    blue: {text: '#2563EB', tint: '#EFF6FF'},
    orange: {text: '#C2410C', tint: '#FFF7ED'},
    purple: {text: '#9333EA', tint: '#FAF5FF'},
    yellow: {text: '#A16207', tint: '#FEF9C3'},
    red: {text: '#B91C1C', tint: '#FEE2E2'},
    neutral: {text: '#4B5563', tint: '#F3F4F6'},
  },
};

export const darkPalette: Palette = {
  ...fixedColors,
  page: '#0B1120',
  card: '#151D2C',
  fill: '#222C3D',
  border: '#2E394C',
  raised: '#3A475E',
  heading: '#F9FAFB',
  body: '#CBD5E1',
  muted: '#9CA8BA',
  banner: '#2E394C',
  scrim: 'rgba(0, 0, 0, 0.65)',
  tones: {
    green: {text: '#4ADE80', tint: '#12301F'},
    blue: {text: '#93C5FD', tint: '#172A4A'},
    orange: {text: '#FDBA74', tint: '#3A2412'},
    purple: {text: '#D8B4FE', tint: '#2E1B47'},
    yellow: {text: '#FDE047', tint: '#352B0B'},
    red: {text: '#FCA5A5', tint: '#3F1A1A'},
    neutral: {text: '#CBD5E1', tint: '#222C3D'},
  },
};

/** Colours that are the same in both themes. */
export const brandColors = {
  gradients: {green: ['#15803D', '#064E3B'], purple: ['#7E22CE', '#4C1D95']},
  /** Secondary text on a gradient. */
  mint: '#DCFCE7',
  /** A panel on a gradient. */
  shade: 'rgba(0, 0, 0, 0.2)',
  vehicle: '#FDE047',
  vehiclePin: '#111827',
  userDot: '#2563EB',
} as const;

export const textVariants = {
  amount: {fontSize: 40, lineHeight: 48, fontWeight: '800'},
  pageTitle: {fontSize: 30, lineHeight: 36, fontWeight: '700'},
  headline: {fontSize: 22, lineHeight: 28, fontWeight: '700'},
  cardTitle: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  section: {fontSize: 16, lineHeight: 24, fontWeight: '700'},
  input: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  rowTitle: {fontSize: 15, lineHeight: 22, fontWeight: '600'},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  body: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  badge: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
  small: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
} as const;
export type TextVariant = keyof typeof textVariants;

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24} as const;
export type SpaceName = keyof typeof space;

export const radii = {tile: 12, card: 16, panel: 24, pill: 999} as const;
export const sizes = {button: 54, input: 52, header: 56, tabBar: 64, touchTarget: 44} as const;
export const durations = {enterMs: 180, exitMs: 140, shimmerMs: 1100} as const;
export const elevations = {
  floating: '0 2px 10px rgba(17, 24, 39, 0.14)',
  panel: '0 -4px 18px rgba(17, 24, 39, 0.1)',
} as const;
export const PRESSED_OPACITY = 0.85;
/** Text follows the system font size up to this factor. */
export const MAX_FONT_SCALE = 1.6;
