import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { LinkButton } from '../controls/LinkButton';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/ThemeProvider';

const VISIBILITY_MS = 3000;
const LONG_VISIBILITY_MS = 6000;
const TOP_OFFSET = 8;
/** Clears the tab bar and a ScreenFooter. */
const BOTTOM_OFFSET = 84;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

interface VisibleToast {
  options: ToastOptions;
  expiryMs: number;
}

let visibleToast: VisibleToast | undefined;
let openSheetCount = 0;

function clearVisibleToast(): void {
  visibleToast = undefined;
}

function presentToast(toast: VisibleToast): void {
  visibleToast = toast;
  Toast.show({
    type: 'themed',
    props: toast.options,
    position: openSheetCount > 0 ? 'top' : 'bottom',
    visibilityTime: Math.max(0, toast.expiryMs - Date.now()),
    onHide: clearVisibleToast,
  });
}

export function showToast(options: ToastOptions): void {
  const durationMs =
    options.action || options.isError ? LONG_VISIBILITY_MS : VISIBILITY_MS;
  presentToast({ options, expiryMs: Date.now() + durationMs });
  AccessibilityInfo.announceForAccessibility(options.message);
}

function changeOpenSheetCount(difference: number): void {
  openSheetCount += difference;
  if (visibleToast) {
    presentToast(visibleToast);
  }
}

/** Moves toasts to the top while the calling sheet is mounted, so that they do not cover it. */
export function useToastAboveSheet(): void {
  useEffect(() => {
    changeOpenSheetCount(1);
    return () => changeOpenSheetCount(-1);
  }, []);
}

function ToastCard({ message, isError, action }: ToastOptions) {
  const { colors } = useTheme();
  return (
    <View className="w-full px-5">
      <View
        className="min-h-12 flex-row items-center gap-3 rounded-2xl border border-border bg-card px-3.5"
        style={{ boxShadow: `0 8px 24px -8px ${colors.backdrop}` }}
      >
        <Icon
          icon={isError ? CircleAlert : CircleCheck}
          color={isError ? 'warning' : 'success'}
        />
        <Text variant="label" className="flex-1 py-3">
          {message}
        </Text>
        {action && (
          <LinkButton
            label={action.label}
            onPress={() => {
              Toast.hide();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  themed: ({ props, isVisible }) => isVisible && <ToastCard {...props} />,
};

export function ToastHost() {
  const { top, bottom } = useSafeAreaInsets();
  // The library's own avoidKeyboard has no effect on Android.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) =>
    isVisible ? height : 0,
  );
  const isMotionReduced = useReducedMotion();
  useEffect(() => clearVisibleToast, []);
  const host = (
    <Toast
      config={TOAST_CONFIG}
      type="themed"
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      topOffset={top + TOP_OFFSET}
      bottomOffset={Math.max(bottom, keyboardHeight) + BOTTOM_OFFSET}
    />
  );
  // iOS presents modals above the root view.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {host}
    </FullWindowOverlay>
  ) : (
    host
  );
}
