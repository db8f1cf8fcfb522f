import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: a role, a 44-point target, and pressed and disabled states. */
export function Touchable({
  className = '',
  disabled,
  ...props
}: PressableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`min-h-11 min-w-11 active:opacity-60 ${disabled ? 'opacity-40' : 'opacity-100'} ${className}`}
      {...props}
    />
  );
}
