const ARABIC_LETTER = /[\u0600-\u06FF]/;

/** Counts code points after trimming, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function getFirstName(fullName: string): string {
  return fullName.split(/\s+/)[0] ?? '';
}

export function getInitials(fullName: string): string {
  const letters = fullName.split(/\s+/).map((word) => Array.from(word)[0] ?? '');
  // Two Arabic letters would join into a word.
  if (ARABIC_LETTER.test(fullName)) return letters[0] ?? '';
  return (letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters.join('')).toUpperCase();
}

/**
 * Joins the non-empty `parts` with " · ". A part with Arabic letters is wrapped in direction
 * isolates, after a left-to-right mark, so that it cannot reorder its neighbours or the line.
 */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts
    .filter((part): part is string => Boolean(part))
    .map((part) => (ARABIC_LETTER.test(part) ? `\u200E\u2068${part}\u2069` : part))
    .join(' · ');
}
