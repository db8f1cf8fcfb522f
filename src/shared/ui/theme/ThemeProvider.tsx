import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { createRequiredContext, type Preferences } from '../../context';
import { SURFACE_COLOR_NAMES, THEMES, type Theme } from './tokens';

const [ThemeValueProvider, useTheme] =
  createRequiredContext<Theme>('ThemeProvider');
export { useTheme };

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<Pick<Preferences, 'appearance'>>) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];
  const colorVariables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          SURFACE_COLOR_NAMES.map(name => [
            `--color-${name}`,
            theme.colors[name],
          ]),
        ),
      ),
    [theme],
  );
  return (
    <ThemeValueProvider value={theme}>
      <StatusBar
        barStyle={
          theme.colorScheme === 'dark' ? 'light-content' : 'dark-content'
        }
      />
      <View className="flex-1" style={colorVariables}>
        <View className="flex-1 bg-background">{children}</View>
      </View>
    </ThemeValueProvider>
  );
}
