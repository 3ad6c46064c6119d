import { MAX_NAME_LENGTH } from '@foilio/domain/entities/fields';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/components/Button';
import { Chip } from '../../ui/components/Chip';
import { ChipRow } from '../../ui/components/ChipRow';
import { Field } from '../../ui/forms/Field';
import { FormTextField } from '../../ui/forms/FormTextField';
import { Column } from '../../ui/layout/Stacks';
import { addAllergyTags, COMMON_ALLERGY_TAGS, formatAllergyTag } from './allergies';
import type { ClientFormControl } from './clientForm';

const COLLAPSED_TAG_COUNT = 5;

export function AllergyFields({ control }: { control: ClientFormControl }) {
  const { t } = useTranslation();
  const { field: tags, fieldState } = useController({ control, name: 'allergyTags' });
  const { field: customTagText } = useController({ control, name: 'customTagText' });
  const [isExpanded, setIsExpanded] = useState(false);
  // A custom tag stays on offer after it is turned off, so that a stray tap can be undone.
  const [previousTags, setPreviousTags] = useState<string[]>([]);
  const commonTags = COMMON_ALLERGY_TAGS.slice(0, isExpanded ? undefined : COLLAPSED_TAG_COUNT);
  const offeredTags = [...new Set([...commonTags, ...previousTags, ...tags.value])];

  function toggleTag(tag: string): void {
    const otherTags = tags.value.filter(candidate => candidate !== tag);
    setPreviousTags(offeredTags);
    tags.onChange(tags.value.includes(tag) ? otherTags : [...otherTags, tag]);
  }

  function addCustomTags(): void {
    tags.onChange(addAllergyTags(tags.value, customTagText.value));
    customTagText.onChange('');
  }

  return (
    <Column gap="md">
      <Field label={t('clients.form.allergyTags')} error={fieldState.error?.message}>
        <ChipRow>
          {offeredTags.map(tag => (
            <Chip
              key={tag}
              role="checkbox"
              label={formatAllergyTag(tag)}
              icon={tags.value.includes(tag) ? 'check' : undefined}
              isSelected={tags.value.includes(tag)}
              onPress={() => toggleTag(tag)}
            />
          ))}
          {!isExpanded && (
            <Chip
              label={t('clients.form.showAllTags')}
              icon="plus"
              onPress={() => setIsExpanded(true)}
            />
          )}
        </ChipRow>
      </Field>
      {isExpanded && (
        <FormTextField
          control={control}
          name="customTagText"
          label={t('clients.form.customTag')}
          placeholder={t('clients.form.customTagPlaceholder')}
          autoCapitalize="none"
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          onSubmitEditing={addCustomTags}
        />
      )}
      {customTagText.value.trim() !== '' && (
        <Button
          label={t('clients.form.addTag')}
          icon="plus"
          variant="secondary"
          isSmall
          onPress={addCustomTags}
        />
      )}
      <FormTextField
        control={control}
        name="allergyNotes"
        label={t('clients.form.allergyNotes')}
        placeholder={t('clients.form.allergyNotesPlaceholder')}
        multiline
      />
    </Column>
  );
}
