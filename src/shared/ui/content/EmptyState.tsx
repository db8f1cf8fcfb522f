import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Skyline } from '../illustrations/Skyline';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Tinted } from '../primitives/Tinted';
import type { Tone } from '../theme/tokens';

interface EmptyStateProps {
  /** Without an icon, the skyline is shown. */
  icon?: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
}

/** children are the actions. */
export function EmptyState({
  icon,
  tone = 'info',
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <View className="grow items-center justify-center py-6">
      {icon ? (
        <Tinted
          tone={tone}
          className="h-16 w-16 items-center justify-center rounded-2xl"
        >
          <Icon icon={icon} size={28} color={tone} />
        </Tinted>
      ) : (
        <View className="w-4/5 max-w-80">
          <Skyline />
        </View>
      )}
      <Text role="heading" variant="heading" className="mt-6 text-center">
        {title}
      </Text>
      <Text color="secondary" className="mt-2 px-3 text-center">
        {message}
      </Text>
      {children && <View className="mt-6 gap-3 self-stretch">{children}</View>}
    </View>
  );
}
