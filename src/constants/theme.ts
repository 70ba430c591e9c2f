export const colors = {
  text: '#101828',
  textSecondary: '#535862',
  textOnDark: '#FFFFFF',
  textOnDarkSecondary: '#D5D7DA',
  canvas: '#FAFAFA',
  card: '#FFFFFF',
  fill: '#F2F3F5',
  divider: '#E8EAEB',
  border: '#D5D7DA',
  slate: '#252B37',
  fillOnDark: 'rgba(255, 255, 255, 0.14)',
  backdrop: 'rgba(16, 24, 40, 0.55)',
  primary: '#BEF264',
  primaryPressed: '#A3E635',
  progress: '#84CC15',
  progressDue: '#FDCB5C',
  sun: '#FDE2A1',
  success: '#3F6A0A',
  successTint: '#F3FCDD',
  info: '#065986',
  infoTint: '#E8F5FE',
  warning: '#854A0E',
  warningTint: '#FEF3D6',
  danger: '#B42318',
  dangerTint: '#FEEDEB',
  accent: '#53389E',
  accentTint: '#F1E9FF',
} as const;

export type ColorName = keyof typeof colors;

/** A foreground and background pair with a contrast of 5.8 or more. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'fill' },
  plain: { foreground: 'text', background: 'card' },
  success: { foreground: 'success', background: 'successTint' },
  info: { foreground: 'info', background: 'infoTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  accent: { foreground: 'accent', background: 'accentTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const gradients = {
  header: [colors.slate, '#3B4760'],
  highlight: ['#D2F0FE', '#E9D7FE'],
  amountDue: ['#FEFCE8', colors.card],
  success: ['#E4FBB8', colors.primary],
  error: [colors.warningTint, '#FEE2E2'],
  progress: [colors.primaryPressed, '#65A30D'],
  scrim: ['rgba(16, 24, 40, 0.5)', 'rgba(16, 24, 40, 0)'],
} as const;

export type GradientName = keyof typeof gradients;

export const fonts = {
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const typography = {
  display: { fontSize: 30, lineHeight: 38, letterSpacing: -0.5, fontFamily: fonts.bold },
  title: { fontSize: 24, lineHeight: 30, letterSpacing: -0.4, fontFamily: fonts.bold },
  heading: { fontSize: 18, lineHeight: 26, fontFamily: fonts.bold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: fonts.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fonts.medium },
} as const;

export const MAX_FONT_SCALE = 1.5;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export type SpacingName = keyof typeof spacing;

export const SCREEN_PADDING = spacing.xl;

export const radius = { control: 12, card: 16, panel: 28, pill: 999 } as const;

export const sizes = { control: 48, touchTarget: 44, chip: 40, tabBar: 64 } as const;

export const iconSizes = { small: 16, medium: 20, large: 22, illustration: 32 } as const;

export const shadows = {
  card: '0 1px 8px rgba(134, 144, 163, 0.1)',
  floating: '0 6px 20px rgba(16, 24, 40, 0.14)',
} as const;

export const ANIMATION_DURATION_MS = 180;
