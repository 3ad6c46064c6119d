import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../ui/components/Chip';
import { ChipRow } from '../../ui/components/ChipRow';

interface TagFilterProps {
  tags: string[];
  /** Null shows every post. */
  activeTag: string | null;
  onChange: (tag: string | null) => void;
}

export function TagFilter({ tags, activeTag, onChange }: TagFilterProps) {
  const { t } = useTranslation();
  if (tags.length === 0) return null;
  return (
    <View role="radiogroup" aria-label={t('portfolio.tagFilter')}>
      <ChipRow isScrollable>
        {[null, ...tags].map(tag => (
          <Chip
            key={tag ?? ''}
            role="radio"
            label={tag ?? t('portfolio.allTags')}
            isSelected={tag === activeTag}
            onPress={() => onChange(tag)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
