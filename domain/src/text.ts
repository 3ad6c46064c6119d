/** Removes letter case and accents, for search and sort keys. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase()
    .trim();
}

export function getFirstName(fullName: string): string {
  return fullName.trim().split(/\s+/)[0] ?? '';
}

/** The first character of the first and last word. */
export function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0] ?? '');
  return (
    initials.length > 1 ? `${initials[0]}${initials.at(-1)}` : initials.join('')
  ).toUpperCase();
}
