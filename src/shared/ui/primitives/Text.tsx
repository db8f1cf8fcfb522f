import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { FONT_FAMILIES, type TextColor } from '../theme/tokens';

export const MAX_FONT_SCALE = 2;
/** For text in a control whose width is fixed, such as a tab or a segment. */
export const MAX_CONTROL_FONT_SCALE = 1.2;

const { regular, medium, semibold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: {
    fontFamily: bold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: bold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.5,
  },
  heading: {
    fontFamily: bold,
    fontSize: 20,
    lineHeight: 25,
    letterSpacing: -0.3,
  },
  figure: {
    fontFamily: bold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
    fontVariant: ['tabular-nums'],
  },
  control: { fontFamily: semibold, fontSize: 16, lineHeight: 21 },
  rowTitle: {
    fontFamily: semibold,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: -0.1,
  },
  bodyMedium: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  section: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  tab: {
    fontFamily: medium,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: -0.1,
  },
} satisfies Record<string, TextStyle>;

type TextVariant = keyof typeof TEXT_STYLES;

/** Large type grows less than body text, so that a long German word still fits on a line. */
const MAX_HEADING_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  heading: 1.5,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to secondary for the variants secondary, section and caption. */
  color?: TextColor;
}

export function Text({ variant = 'body', color, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const defaultColor = ['secondary', 'section', 'caption'].includes(variant)
    ? 'secondary'
    : 'foreground';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_HEADING_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color ?? defaultColor] },
        style,
      ]}
      {...props}
    />
  );
}
