import { i18n } from '../../core/i18n/i18n';
import type { ClientAllergies } from './clientSummary';

const SENSITIVE_SCALP_TAG = 'sensitive scalp';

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
  SENSITIVE_SCALP_TAG,
];

export function hasAllergy({ allergyTags, allergyNotes }: ClientAllergies): boolean {
  return allergyTags.length > 0 || allergyNotes.trim() !== '';
}

/** For example `Allergic to PPD, latex. Sensitive scalp.` Without tags it introduces the notes. */
export function describeAllergyTags(tags: string[]): string {
  if (tags.length === 0) return i18n.t('clients.allergy.notesOnly');
  const allergens = tags.filter(tag => tag !== SENSITIVE_SCALP_TAG);
  const sentences = [
    allergens.length > 0 && i18n.t('clients.allergy.tags', { tags: allergens.join(', ') }),
    tags.includes(SENSITIVE_SCALP_TAG) && i18n.t('clients.allergy.sensitiveScalp'),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** The whole warning as one text. It is empty for a client who needs none. */
export function describeAllergies(client: ClientAllergies): string {
  if (hasAllergy(client)) {
    return `${describeAllergyTags(client.allergyTags)} ${client.allergyNotes}`.trim();
  }
  return client.needsAllergyReview ? i18n.t('clients.allergy.reviewTitle') : '';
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
