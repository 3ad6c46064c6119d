import { normalizeForSearch } from '@foilio/domain/text';

/**
 * Adds the tags in `text`, which commas or hash signs separate. A tag that is in use keeps its
 * spelling, so that "balayage" and "Balayage" are one filter.
 */
export function addTypedTags(tags: string[], text: string, knownTags: string[]): string[] {
  const mergedTags = [...tags];
  for (const typedTag of text.split(/[,#]/).map(part => part.trim())) {
    const isSameTag = (tag: string) => normalizeForSearch(tag) === normalizeForSearch(typedTag);
    if (typedTag === '' || mergedTags.some(isSameTag)) continue;
    mergedTags.push(knownTags.find(isSameTag) ?? typedTag);
  }
  return mergedTags;
}
