/** Control characters and lone surrogates. JSON escapes each of them as six characters. */
const UNPRINTABLE_RUN = /[\p{Cc}\p{Cs}]+/gu;

/** Trims `text` and replaces line breaks and other unprintable characters with a space. */
export function cleanText(text: string): string {
  return text.replace(UNPRINTABLE_RUN, ' ').trim();
}

export function containsChinese(text: string): boolean {
  return /[\u3007\u3400-\u9fff]/.test(text);
}

function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function exceedsLength(text: string, maxLength: number): boolean {
  // A code point is one or two UTF-16 units, so an oversized input is refused without a scan.
  return text.length > maxLength * 2 || countCodePoints(text) > maxLength;
}

export function truncateText(text: string, maxLength: number): string {
  return Array.from(text.slice(0, maxLength * 2))
    .slice(0, maxLength)
    .join('');
}

/** Orders by UTF-16 code unit, independent of the device locale. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
