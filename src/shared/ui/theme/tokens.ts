import type { PropertyStatus } from '@giebel/core';

export type ColorScheme = 'light' | 'dark';

export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

/** Available as Tailwind colours, such as bg-card and border-border. */
const SURFACE_COLORS = {
  background: { light: '#FAFBFC', dark: '#0F172A' },
  card: { light: '#FFFFFF', dark: '#1E293B' },
  subtle: { light: '#F8FAFC', dark: '#222E42' },
  muted: { light: '#F1F5F9', dark: '#263348' },
  selected: { light: '#FFFFFF', dark: '#475569' },
  border: { light: '#E2E8F0', dark: '#334155' },
  primary: { light: '#2563EB', dark: '#2563EB' },
  destructive: { light: '#DC2626', dark: '#DC2626' },
  backdrop: { light: '#0F172A80', dark: '#020617B3' },
};

const NEUTRAL_TEXT_COLORS = {
  foreground: { light: '#0F172A', dark: '#F8FAFC' },
  secondary: { light: '#58677E', dark: '#A0AEC2' },
  onPrimary: { light: '#FFFFFF', dark: '#FFFFFF' },
};

/** light and dark are the text colours of the tone. */
const TONES = {
  neutral: { fill: '#94A3B8', light: '#475569', dark: '#CBD5E1' },
  info: { fill: '#3B82F6', light: '#1D4ED8', dark: '#7DB6FC' },
  accent: { fill: '#8B5CF6', light: '#6D28D9', dark: '#C4B5FD' },
  warning: { fill: '#F59E0B', light: '#AA4B08', dark: '#FBBF24' },
  success: { fill: '#10B981', light: '#047857', dark: '#34D399' },
  danger: { fill: '#EF4444', light: '#B91C1C', dark: '#FC9191' },
  inactive: { fill: '#A8A29E', light: '#57534E', dark: '#D6D3D1' },
};

// Hexadecimal alpha: 11%, 14% and 25%.
const TINT_ALPHAS = { light: '1C', dark: '24' };
const TINT_BORDER_ALPHA = '40';

export type Tone = keyof typeof TONES;
export type TextColor = keyof typeof NEUTRAL_TEXT_COLORS | Tone;
type SurfaceColor = keyof typeof SURFACE_COLORS;

export const SURFACE_COLOR_NAMES = Object.keys(
  SURFACE_COLORS,
) as SurfaceColor[];

export const STATUS_TONES: Record<PropertyStatus, Tone> = {
  new: 'neutral',
  contacted: 'info',
  viewing: 'accent',
  negotiating: 'warning',
  won: 'success',
  rejected: 'inactive',
};

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<SurfaceColor | TextColor, string>;
  /** solid is dark enough for onPrimary text. */
  tones: Record<
    Tone,
    { fill: string; tint: string; border: string; solid: string }
  >;
}

function mapValues<Key extends string, Value, Result>(
  source: Record<Key, Value>,
  convertValue: (value: Value) => Result,
) {
  return Object.fromEntries(
    Object.entries<Value>(source).map(([key, value]) => [
      key,
      convertValue(value),
    ]),
  ) as Record<Key, Result>;
}

function createTheme(colorScheme: ColorScheme): Theme {
  return {
    colorScheme,
    colors: mapValues(
      { ...SURFACE_COLORS, ...NEUTRAL_TEXT_COLORS, ...TONES },
      color => color[colorScheme],
    ),
    tones: mapValues(TONES, ({ fill, light }) => ({
      fill,
      tint: fill + TINT_ALPHAS[colorScheme],
      border: fill + TINT_BORDER_ALPHA,
      solid: light,
    })),
  };
}

export const THEMES = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};
