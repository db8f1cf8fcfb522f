import { Text, useTheme } from '../../../shared/ui';
import type { MessageSegment } from '../domain/placeholders';

interface MessageTextProps {
  segments: readonly MessageSegment[];
  /** Also marks the filled values. Unresolved placeholders are always highlighted. */
  shouldMarkValues?: boolean;
}

export function MessageText({ segments, shouldMarkValues }: MessageTextProps) {
  const { tones } = useTheme();

  function renderSegment({ text, kind }: MessageSegment, index: number) {
    if (kind === 'literal' || (kind === 'filled' && !shouldMarkValues)) {
      return text;
    }
    const tone = kind === 'filled' ? 'info' : 'warning';
    return (
      <Text
        key={index}
        variant="bodyMedium"
        color={tone}
        style={{ backgroundColor: tones[tone].tint }}
      >
        {text}
      </Text>
    );
  }

  return <Text>{segments.map(renderSegment)}</Text>;
}
