import { pickByHash } from '../pickByHash';
import { Text } from '../primitives/Text';
import { Tinted } from '../primitives/Tinted';

const AVATAR_TONES = [
  'info',
  'accent',
  'success',
  'warning',
  'neutral',
] as const;

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export function Avatar({ name, isLarge }: { name: string; isLarge?: boolean }) {
  const tone = pickByHash(AVATAR_TONES, name);
  return (
    <Tinted
      aria-hidden
      tone={tone}
      className={`items-center justify-center rounded-full ${isLarge ? 'h-[72px] w-[72px]' : 'h-10 w-10'}`}
    >
      <Text
        variant={isLarge ? 'title' : 'label'}
        color={tone}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </Tinted>
  );
}
