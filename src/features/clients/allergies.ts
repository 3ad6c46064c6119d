import type { ClientAllergies } from './clientSummary';

/** Stored as they are, like a custom tag, so that they read well inside a sentence. */
export const COMMON_ALLERGY_TAGS = [
  'PPD',
  'latex',
  'ammonia',
  'fragrance',
  'peroxide',
  'PTD',
  'resorcinol',
  'bleach (persulfates)',
  'perm solution',
  'formaldehyde',
  'nickel',
  'adhesive',
  'henna',
  'nut oils',
  'sulfates',
  'sensitive scalp',
];

export function hasAllergy({ allergyTags, allergyNotes }: ClientAllergies): boolean {
  return allergyTags.length > 0 || allergyNotes.trim() !== '';
}

export function formatAllergyTag(tag: string): string {
  return tag.charAt(0).toUpperCase() + tag.slice(1);
}

/** Adds each comma-separated tag of `text` once, in the spelling of a common tag that equals it. */
export function addAllergyTags(tags: string[], text: string): string[] {
  const updatedTags = [...tags];
  for (const typedTag of text.split(',').map(part => part.trim())) {
    const isSameTag = (tag: string) => tag.toLowerCase() === typedTag.toLowerCase();
    if (typedTag === '' || updatedTags.some(isSameTag)) continue;
    updatedTags.push(COMMON_ALLERGY_TAGS.find(isSameTag) ?? typedTag);
  }
  return updatedTags;
}
