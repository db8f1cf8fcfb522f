import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import type { RootStackParamList } from './routes';

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}

/** Closes the current screen once its record has been deleted, here or on another device. */
export function useCloseWhenMissing(isMissing: boolean): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isMissing && isFocused && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isMissing, isFocused, navigation]);
}
