import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Tinted } from '../primitives/Tinted';
import { Touchable } from '../primitives/Touchable';
import type { Tone } from '../theme/tokens';

interface BannerProps {
  tone: Tone;
  icon: IconComponent;
  title: string;
  message?: string;
  onPress?(): void;
}

export function Banner({ tone, icon, title, message, onPress }: BannerProps) {
  const content = (
    <Tinted
      tone={tone}
      className={`flex-row items-center gap-3 rounded-2xl border px-3.5 ${message ? 'py-3.5' : 'py-3'}`}
    >
      <Icon icon={icon} color={tone} size={message ? 22 : 18} />
      <View className="flex-1">
        <Text variant={message ? 'rowTitle' : 'label'} color={tone}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="secondary" color={tone}>
            {message}
          </Text>
        )}
      </View>
      {onPress && <Icon icon={ChevronRight} size={18} color={tone} />}
    </Tinted>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()}>{content}</Touchable>
  ) : (
    <View accessible role="alert" aria-live="polite">
      {content}
    </View>
  );
}
