import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, type PropsWithChildren } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useServices } from '../../shared/context';
import type {
  Presentation,
  RootStackParamList,
  RouteDefinition,
} from '../../shared/navigation';
import { useTheme } from '../../shared/ui';

const Stack = createNativeStackNavigator<RootStackParamList>();

const OPTIONS_BY_PRESENTATION: Record<
  Presentation,
  NativeStackNavigationOptions
> = {
  page: {},
  modal: { presentation: 'modal' },
  sheet: {
    presentation: 'transparentModal',
    animation: 'fade',
    animationDuration: 200,
    contentStyle: { backgroundColor: 'transparent' },
  },
};

/** A page sheet on iOS starts below the status bar, so each screen measures its own insets. */
function renderScreenLayout({ children }: PropsWithChildren) {
  return <SafeAreaProvider>{children}</SafeAreaProvider>;
}

/** The first of routes is the initial one. */
export function StackNavigator({ routes }: { routes: RouteDefinition[] }) {
  const { hideSplashScreen } = useServices();
  const { colorScheme, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {
        ...colors,
        text: colors.foreground,
        notification: colors.destructive,
      },
    }),
    [colorScheme, colors],
  );
  return (
    <NavigationContainer theme={navigationTheme} onReady={hideSplashScreen}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
      >
        {routes.map(({ name, presentation, component }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={OPTIONS_BY_PRESENTATION[presentation]}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
