import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Skyline } from './Skyline';

/** The blue header with the skyline. It extends under the status bar. */
export function Hero({ children }: PropsWithChildren) {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View className="bg-primary" style={{ paddingTop: top }}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View className="gap-3 px-6 pb-5 pt-7">{children}</View>
      <Skyline isOnPrimary />
    </View>
  );
}

/** Keeps the light status bar legible after the Hero has scrolled away. */
export function HeroStatusBarBackground() {
  const { top } = useSafeAreaInsets();
  return (
    <View
      className="absolute inset-x-0 top-0 bg-primary"
      style={{ height: top }}
    />
  );
}
