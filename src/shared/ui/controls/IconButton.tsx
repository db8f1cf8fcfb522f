import { Icon, type IconComponent } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

const VARIANTS = {
  outlined: {
    className: 'border border-border bg-card',
    color: 'foreground',
    size: 20,
  },
  plain: { className: '', color: 'info', size: 22 },
  muted: { className: '', color: 'secondary', size: 20 },
  primary: { className: 'bg-primary', color: 'onPrimary', size: 22 },
  floating: {
    className: 'absolute bottom-4 right-5 h-14 w-14 bg-primary',
    color: 'onPrimary',
    size: 26,
  },
} as const;

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isDisabled,
}: IconButtonProps) {
  const { className, color, size } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full ${className}`}
    >
      <Icon
        icon={icon}
        color={isDisabled && variant === 'plain' ? 'secondary' : color}
        size={size}
      />
    </Touchable>
  );
}
