import { MAX_MESSAGE_LENGTH } from '@giebel/core';
import { joinSegments, type MessageSegment } from './placeholders';

type TextProblem = 'empty' | 'tooLong' | 'unresolved';

/** Returns what blocks sending on every channel. A longer text would not fit into the history. */
export function findTextProblem(
  segments: readonly MessageSegment[],
): TextProblem | undefined {
  const text = joinSegments(segments);
  if (text.trim() === '') {
    return 'empty';
  }
  if (text.length > MAX_MESSAGE_LENGTH) {
    return 'tooLong';
  }
  return segments.some(({ kind }) => kind === 'unresolved')
    ? 'unresolved'
    : undefined;
}
