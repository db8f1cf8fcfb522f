import { View } from 'react-native';
import {
  Icon,
  Text,
  Tinted,
  type IconComponent,
  type Tone,
} from '../../../shared/ui';

interface PageHeadingProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
}

export function PageHeading({
  icon,
  tone = 'info',
  title,
  message,
}: PageHeadingProps) {
  return (
    <View className="gap-1.5">
      <Tinted
        tone={tone}
        className="mb-2 h-14 w-14 items-center justify-center rounded-2xl"
      >
        <Icon icon={icon} size={26} color={tone} />
      </Tinted>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="secondary">{message}</Text>
    </View>
  );
}
