import { z } from 'zod';
import { allergyTagsSchema } from '../entities/clientBook';
import { createTextSchema, MAX_TEXT_LENGTH } from '../entities/fields';

/** Keys of a client op that describe a change instead of holding a field's value. */
export const allergyChangeSchema = z.object({
  addedAllergyTags: allergyTagsSchema.optional(),
  removedAllergyTags: allergyTagsSchema.optional(),
  // Merged notes can be longer than the limit for one edit.
  replacedAllergyNotes: createTextSchema(10 * MAX_TEXT_LENGTH).optional(),
});

export interface AllergyChange extends z.output<typeof allergyChangeSchema> {
  allergyTags?: string[];
  allergyNotes?: string;
}

export function applyTagChanges(
  tags: string[],
  addedTags: string[],
  removedTags: string[],
): string[] {
  return [...new Set([...tags, ...addedTags])].filter(tag => !removedTags.includes(tag));
}

/**
 * Three-way merge by line. When `currentText` is not the text that the editor saw, the lines
 * that the editor never saw are kept beside `editedText`, once.
 */
export function mergeAllergyNotes(
  currentText: string,
  replacedText: string,
  editedText: string,
): string {
  if (currentText === replacedText) return editedText;
  const knownLines = new Set([...replacedText.split('\n'), ...editedText.split('\n')]);
  const unseenLines = currentText.split('\n').filter(line => !knownLines.has(line));
  return [...unseenLines, editedText].filter(text => text !== '').join('\n');
}
