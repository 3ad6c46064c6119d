import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../ui/components/Chip';
import { ChipRow } from '../../ui/components/ChipRow';
import { FormTextField } from '../../ui/forms/FormTextField';
import { Column } from '../../ui/layout/Stacks';
import type { PostFormValues } from './postForm';
import { addTypedTags } from './postTags';

const MAX_SUGGESTION_COUNT = 8;

interface TagFieldProps {
  control: Control<PostFormValues, unknown, PostFormValues>;
  /** The tags of the stylist's posts, most used first. */
  knownTags: string[];
}

export function TagField({ control, knownTags }: TagFieldProps) {
  const { t } = useTranslation();
  const { field: tags } = useController({ control, name: 'tags' });
  const { field: tagText } = useController({ control, name: 'tagText' });
  const suggestions = addTypedTags(knownTags, t('portfolio.postEdit.starterTags'), []);
  const visibleTags = new Set([...suggestions.slice(0, MAX_SUGGESTION_COUNT), ...tags.value]);

  function toggleTag(tag: string): void {
    const otherTags = tags.value.filter(selectedTag => selectedTag !== tag);
    tags.onChange(tags.value.includes(tag) ? otherTags : [...otherTags, tag]);
  }

  function addTags(): void {
    tags.onChange(addTypedTags(tags.value, tagText.value, suggestions));
    tagText.onChange('');
  }

  return (
    <Column gap="xs">
      <FormTextField
        control={control}
        name="tagText"
        label={t('portfolio.postEdit.tags')}
        placeholder={t('portfolio.postEdit.tagsPlaceholder')}
        returnKeyType="done"
        onSubmitEditing={addTags}
      />
      <ChipRow>
        {[...visibleTags].map(tag => (
          <Chip
            key={tag}
            role="checkbox"
            label={tag}
            isSelected={tags.value.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
