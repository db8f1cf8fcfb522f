import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface LinkButtonProps {
  label: string;
  onPress(): void;
  icon?: IconComponent;
  isDisabled?: boolean;
  className?: string;
}

export function LinkButton({
  label,
  onPress,
  icon,
  isDisabled,
  className = '',
}: LinkButtonProps) {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-1.5 ${className}`}
    >
      {icon && <Icon icon={icon} size={16} color="info" />}
      <Text variant="label" color="info" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
