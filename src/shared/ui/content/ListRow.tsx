import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../layout/useHasLargeText';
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
  value?: string;
}

export function RowContent({
  leading,
  title,
  titleColor,
  subtitle,
  value,
}: RowContentProps) {
  const hasLargeText = useHasLargeText();
  return (
    <>
      {leading}
      <View className="shrink grow">
        <Text
          variant="rowTitle"
          color={titleColor}
          numberOfLines={hasLargeText ? 3 : 2}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
        {value !== undefined && hasLargeText && (
          <Text variant="secondary">{value}</Text>
        )}
      </View>
      {value !== undefined && !hasLargeText && (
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
}

interface ListRowProps extends RowContentProps {
  /** Replaces the chevron. It sits beside the pressable area, so it may hold controls. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({ trailing, onPress, ...content }: ListRowProps) {
  const className = `flex-1 flex-row items-center gap-3 py-2.5 pl-3.5 ${trailing ? 'pr-2' : 'pr-3.5'}`;
  const body = <RowContent {...content} />;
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
