/** Zero-width and text direction characters, which other apps put around copied values. */
const INVISIBLE_CHARACTER_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Converts the full-width characters of a Chinese keyboard, and removes invisible ones. */
export function normalizeTypedText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTER_PATTERN, '').replace(/。/g, '.').trim();
}
