export const Colors = {
  background: '#F4ECE4',
  canvas: '#EBE0D5',
  sheet: '#FFFCF9',
  card: 'rgba(255, 255, 255, 0.84)',
  cardBorder: '#FFFFFF',
  field: '#F4ECE4',
  white: '#FFFFFF',
  scrim: 'rgba(27, 18, 13, 0.5)',

  text: '#21160F',
  textSecondary: '#6B5B50',
  border: '#E2D5C9',
  borderStrong: '#B9A797',

  primary: '#C2410C',
  primaryTint: '#FBE6D8',
  onPrimaryTint: '#B03A09',
  selection: '#2563C9',
  selectionTint: '#E1EBFB',
  success: '#14653F',
  successTint: '#DFF1E5',
  warning: '#7A4A00',
  warningTint: '#FDEFCF',
  danger: '#C62828',
  dangerTint: '#FDECEA',
} as const;

/** The Burn monitor and the Home banner. */
export const DarkColors = {
  background: '#1B120D',
  card: '#2B221C',
  border: '#42332A',
  text: '#FFF6EE',
  textSecondary: '#CDBBAD',
  progress: '#FF8A3D',
  progressTint: '#3F2412',
  glow: '#6B2A0C',
  reminder: '#FFCB7D',
  reminderTint: '#382613',
  success: '#7FD9A4',
  successTint: '#173222',
  danger: '#FFB4AB',
  dangerTint: '#451A16',
} as const;

export const Spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const Radius = {
  small: 8,
  field: 14,
  card: 22,
  sheet: 30,
  pill: 999,
} as const;

/** PostScript names, which are also the file names: iOS looks up the first, Android the second. */
export const FontFamily = {
  regular: 'DMSans-Regular',
  medium: 'DMSans-Medium',
  bold: 'DMSans-Bold',
} as const;

export const Typography = {
  display: {
    fontFamily: FontFamily.bold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: FontFamily.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  heading: {
    fontFamily: FontFamily.bold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.1,
  },
  body: { fontFamily: FontFamily.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FontFamily.bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FontFamily.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FontFamily.bold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FontFamily.medium, fontSize: 12, lineHeight: 16 },
} as const;

export const Shadow = {
  card: { boxShadow: '0 6px 18px rgba(107, 61, 40, 0.07)' },
  raised: { boxShadow: '0 12px 32px rgba(90, 46, 24, 0.18)' },
  glow: { boxShadow: '0 8px 18px rgba(194, 65, 12, 0.26)' },
} as const;

export const MIN_TOUCH_SIZE = 44;
export const TABLET_MIN_WIDTH = 600;
export const MaxWidth = {
  dialog: 420,
  form: 560,
  readable: 720,
  wide: 1024,
} as const;
