/** Upper-cases the first character, for a formatted value that starts a line: "Today". */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty parts with a middle dot: "Sweeper · Luis Ortega". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Makes the spaces non-breaking, so that `text` moves to the next line as a whole. */
export function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** The first character of the first and last words of `name`: "DR" for "Dana Reyes". */
export function formatInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return [initials.shift(), initials.pop()].join('').toUpperCase();
}

/** "7", or "99+" for a count that would widen its badge. */
export function formatBadgeCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}

/** Counts Unicode code points, as the server's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
