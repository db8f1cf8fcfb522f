import { Icon, type IconComponent } from '../primitives/Icon';
import { Tinted } from '../primitives/Tinted';
import type { Tone } from '../theme/tokens';

export function IconTile({
  icon,
  tone = 'neutral',
  isRound,
}: {
  icon: IconComponent;
  tone?: Tone;
  isRound?: boolean;
}) {
  return (
    <Tinted
      tone={tone}
      className={`h-9 w-9 items-center justify-center ${isRound ? 'rounded-full' : 'rounded-[10px]'}`}
    >
      <Icon icon={icon} size={18} color={tone} />
    </Tinted>
  );
}
