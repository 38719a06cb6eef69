// The header gradient is dark in both themes, so the colors drawn on it are shared.
const GRADIENT_CONTENT_COLORS = {
  onGradient: '#FFFFFF',
  onGradientMuted: '#CFD8F0',
  positiveOnGradient: '#86EFAC',
  negativeOnGradient: '#FCA5A5',
  gradientControl: 'rgba(255, 255, 255, 0.14)',
  logoGold: '#D9B873',
};

export const LIGHT_COLORS = {
  ...GRADIENT_CONTENT_COLORS,
  background: '#F5F7FA',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF1F6',
  border: '#E5E7EB',
  inputBorder: '#858FA0',
  text: '#111827',
  textMuted: '#5B6474',
  primary: '#1E40AF',
  primaryTint: '#EBF1FF',
  onPrimary: '#FFFFFF',
  positive: '#047857',
  positiveTint: '#E7F7EF',
  negative: '#B91C1C',
  negativeTint: '#FFF2F2',
  warning: '#92400E',
  warningTint: '#FEF3D7',
  gradientStart: '#0B1B45',
  gradientEnd: '#1E40AF',
  backdrop: 'rgba(15, 23, 42, 0.6)',
  shadow: 'rgba(15, 23, 42, 0.1)',
  chartLine: '#1E40AF',
  chartFill: '#4F91F5',
  equity: '#1E40AF',
  fixedIncome: '#0D9488',
  fund: '#4F91F5',
  alternative: '#B7791F',
  cash: '#7C5CD6',
  otherAsset: '#7B8798',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...GRADIENT_CONTENT_COLORS,
  background: '#0F172A',
  surface: '#1E293B',
  surfaceMuted: '#2A374D',
  border: '#334155',
  inputBorder: '#7C8BA3',
  text: '#F8FAFC',
  textMuted: '#A9B6C9',
  primary: '#93C5FD',
  primaryTint: '#1E3563',
  onPrimary: '#0B1B45',
  positive: '#4ADE80',
  positiveTint: '#143D2C',
  negative: '#FCA5A5',
  negativeTint: '#4A1D24',
  warning: '#FBBF24',
  warningTint: '#3F2D10',
  gradientStart: '#0A1330',
  gradientEnd: '#1E3A8A',
  backdrop: 'rgba(2, 6, 23, 0.72)',
  shadow: 'rgba(2, 6, 23, 0.35)',
  chartLine: '#60A5FA',
  chartFill: '#3B82F6',
  equity: '#5B8DEF',
  fixedIncome: '#2DD4BF',
  fund: '#BFDBFE',
  alternative: '#E3B458',
  cash: '#A78BFA',
  otherAsset: '#94A3B8',
};

export type Tone = 'primary' | 'positive' | 'negative' | 'warning' | 'neutral';

/** The color pairs of discs, badges and notices. */
export const TONES: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  positive: { foreground: 'positive', background: 'positiveTint' },
  negative: { foreground: 'negative', background: 'negativeTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
};
