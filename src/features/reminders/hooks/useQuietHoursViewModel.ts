import { useState } from 'react';
import {
  updateSettings,
  useSettings,
  useUserSession,
} from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import { useAction } from '../../../shared/ui';
import { hasQuietHours, type QuietHours } from '../domain/quietHours';

const SUGGESTED_HOURS: QuietHours = { quietStart: '21:00', quietEnd: '07:00' };
const DISABLED_HOURS: QuietHours = { quietStart: '00:00', quietEnd: '00:00' };

export function useQuietHoursViewModel() {
  const navigation = useAppNavigation();
  const session = useUserSession();
  const { quietStart, quietEnd } = useSettings();
  const { runAction } = useAction();
  const storedHours = { quietStart, quietEnd };
  const [isEnabled, setIsEnabled] = useState(hasQuietHours(storedHours));
  const [hours, setHours] = useState(isEnabled ? storedHours : SUGGESTED_HOURS);
  return {
    isEnabled,
    hours,
    isRangeEmpty: isEnabled && !hasQuietHours(hours),
    setIsEnabled,
    changeHours: (changes: Partial<QuietHours>) =>
      setHours(current => ({ ...current, ...changes })),
    saveHours: () =>
      runAction(async () => {
        await updateSettings(session, isEnabled ? hours : DISABLED_HOURS);
        navigation.goBack();
      }),
  };
}
