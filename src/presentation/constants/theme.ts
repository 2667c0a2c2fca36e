export const lightPalette = {
  page: '#F1F5F9',
  card: '#FFFFFF',
  line: '#E2E8F0',
  fieldBorder: '#94A3B8',
  scrim: 'rgba(15, 23, 42, 0.6)',
  text: '#0F172A',
  quiet: '#475569',
  accent: '#F59E0B',
  onBrand: '#FFFFFF',
  brand: '#1E40AF',
  brandTint: '#EFF6FF',
  good: '#047857',
  goodTint: '#D1FAE5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  info: '#1D4ED8',
  infoTint: '#DBEAFE',
  neutral: '#475569',
  neutralTint: '#E2E8F0',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  page: '#0F172A',
  card: '#1E293B',
  line: '#334155',
  fieldBorder: '#64748B',
  scrim: 'rgba(2, 6, 23, 0.72)',
  text: '#F1F5F9',
  quiet: '#94A3B8',
  accent: '#FBBF24',
  onBrand: '#0F172A',
  brand: '#60A5FA',
  brandTint: '#1E3A5F',
  good: '#34D399',
  goodTint: '#064E3B',
  warning: '#FBBF24',
  warningTint: '#78350F',
  danger: '#FCA5A5',
  dangerTint: '#7F1D1D',
  info: '#60A5FA',
  infoTint: '#1E3A5F',
  neutral: '#CBD5E1',
  neutralTint: '#334155',
};

/** A colour that has a matching `…Tint` background. */
export type Tone = 'brand' | 'good' | 'warning' | 'danger' | 'info' | 'neutral';

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };
export const corner = { small: 6, card: 12, raised: 16, sheet: 24, pill: 999 };
export const iconSizes = { small: 18, medium: 24, large: 32, huge: 48 };
export const shadows = {
  card: '0 1px 3px rgba(15, 23, 42, 0.06)',
  raised: '0 4px 14px rgba(15, 23, 42, 0.1)',
};

export const MIN_TARGET_SIZE = 44;
export const MAIN_BUTTON_HEIGHT = 52;
export const READABLE_WIDTH = 680;
export const WIDE_LAYOUT_WIDTH = 900;

export const textVariants = {
  badge: { fontSize: 11, lineHeight: 16, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 19 },
  label: { fontSize: 13, lineHeight: 19, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 23 },
  strong: { fontSize: 15, lineHeight: 23, fontWeight: '600' },
  heading: { fontSize: 17, lineHeight: 25, fontWeight: '600' },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  headline: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  display: { fontSize: 30, lineHeight: 38, fontWeight: '700' },
} as const;
