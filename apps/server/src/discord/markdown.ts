import type { Timestamp } from '@alliance/core/time/timestamp';

/** Compared with UTF-16 code units, which are never fewer than Discord's characters. */
export const MAX_MESSAGE_LENGTH = 2000;
const OMISSION_SUFFIX = '\n…';

/** Keeps `text` literal: it can form no formatting, list, link, emoji, timestamp or mention. */
export function escapeMarkdown(text: string): string {
  return text.replace(/[\\*_~`|<>#[\]()@:+-]/g, '\\$&').replace(/^(\s*\d+)\./gm, '$1\\.');
}

/** Discord shows it in each reader's time zone, as `Friday, 15 January 2027 21:00 (in 2 hours)`. */
export function formatReaderTime(timestamp: Timestamp): string {
  const epochSeconds = Math.floor(Date.parse(timestamp) / 1000);
  return `<t:${epochSeconds}:F> (<t:${epochSeconds}:R>)`;
}

/** Joins `lines` into one message. It omits whole lines from the end, because a cut could split an escape. */
export function joinLines(lines: readonly string[]): string {
  let message = lines.join('\n');
  for (let lineCount = lines.length - 1; message.length > MAX_MESSAGE_LENGTH; lineCount -= 1) {
    message = lines.slice(0, lineCount).join('\n') + OMISSION_SUFFIX;
  }
  return message;
}
