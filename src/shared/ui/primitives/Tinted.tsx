import { View, type ViewProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { Tone } from '../theme/tokens';

/** A surface in the tint of tone. With the class "border", it also has the tone's border. */
export function Tinted({ tone, style, ...props }: ViewProps & { tone: Tone }) {
  const { tint, border } = useTheme().tones[tone];
  return (
    <View
      style={[{ backgroundColor: tint, borderColor: border }, style]}
      {...props}
    />
  );
}

/** A surface in the full colour of tone, such as a dot or a bar. It carries no text. */
export function Filled({ tone, style, ...props }: ViewProps & { tone: Tone }) {
  const { fill } = useTheme().tones[tone];
  return <View style={[{ backgroundColor: fill }, style]} {...props} />;
}
