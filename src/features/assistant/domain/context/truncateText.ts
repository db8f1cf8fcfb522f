const LAST_WORD_GAP_PATTERN = /^[\s\S]*[a-zß-ÿ](?=[.,:;!?]?\s+[a-zß-ÿ])/i;

/** Cuts between two words, since redaction would not recognize half a phone number or address. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  return `${LAST_WORD_GAP_PATTERN.exec(text.slice(0, maxLength))?.[0] ?? ''} …`;
}
