import { Icon, type IconComponent } from '../primitives/Icon';
import { Spinner } from '../primitives/Spinner';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary border-primary', color: 'onPrimary' },
  secondary: { className: 'bg-card border-border', color: 'foreground' },
  destructive: {
    className: 'bg-destructive border-destructive',
    color: 'onPrimary',
  },
  plain: { className: 'border-transparent', color: 'secondary' },
  plainDestructive: { className: 'border-transparent', color: 'danger' },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  /** For a button inside a card. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  className = '',
}: ButtonProps) {
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-xl border ${isCompact ? 'px-3 py-2' : 'px-4 py-3.5'} ${variantClassName} ${className}`}
    >
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon icon={icon} color={color} size={isCompact ? 18 : 20} />
      )}
      <Text
        variant={isCompact ? 'rowTitle' : 'control'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
