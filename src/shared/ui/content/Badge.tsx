import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Tinted } from '../primitives/Tinted';
import type { Tone } from '../theme/tokens';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
}

export function Badge({ label, tone, icon, trailingIcon }: BadgeProps) {
  return (
    <Tinted
      tone={tone}
      className="max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1"
    >
      {icon && <Icon icon={icon} size={12} color={tone} />}
      <Text variant="badge" color={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={14} color={tone} />}
    </Tinted>
  );
}
