import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { TextColor } from '../theme/tokens';

export interface RowContentProps {
  /** An IconTile, Avatar or PropertyImage. */
  leading?: ReactNode;
  title: string;
  titleColor?: TextColor;
  subtitle?: string;
}

export function RowContent({
  leading,
  title,
  titleColor,
  subtitle,
}: RowContentProps) {
  return (
    <>
      {leading}
      <View className="shrink grow">
        <Text variant="rowTitle" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  value?: string;
  /** Replaces the chevron. It sits beside the pressable area, so it may hold controls. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  value,
  trailing,
  onPress,
  ...content
}: ListRowProps) {
  const className = `flex-1 flex-row items-center gap-3 py-2.5 pl-3.5 ${trailing ? 'pr-2' : 'pr-3.5'}`;
  const body = (
    <>
      <RowContent {...content} />
      {value !== undefined && (
        <Text
          variant="secondary"
          numberOfLines={2}
          className="max-w-[40%] text-right"
        >
          {value}
        </Text>
      )}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Touchable onPress={() => onPress()} className={className}>
          {body}
          {trailing === undefined && (
            <Icon icon={ChevronRight} size={18} color="secondary" />
          )}
        </Touchable>
      ) : (
        <View className={className}>{body}</View>
      )}
      {trailing && (
        <View className="flex-row items-center pr-3">{trailing}</View>
      )}
    </View>
  );
}
