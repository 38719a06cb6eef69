type OptionalText = string | null | undefined | false;

/** Joins the parts that are present with a middle dot: `Dividend · 6 Jan`. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that are present with commas, at which a screen reader pauses. */
export function joinLabels(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Formats a count with a regular noun: `1 day`, `21 days`. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns the first letter or digit of the first two words that have one. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}

/** Removes case, accents and surrounding spaces, so that "nestle" finds "Nestlé". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase()
    .trim();
}
