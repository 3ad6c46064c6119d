import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/components/Chip';
import { ChipRow } from '../../ui/components/ChipRow';
import { spacing } from '../../ui/tokens';
import type { CardContent } from './CardContent';

const FORMATS = ['post', 'square', 'story'] as const;
const OVERLAYS = ['showsLogo', 'showsHandle'] as const;

export type CardOptions = Pick<CardContent, 'format' | 'showsLogo' | 'showsHandle'>;

interface CardOptionChipsProps {
  options: CardOptions;
  onChange: (options: CardOptions) => void;
}

export function CardOptionChips({ options, onChange }: CardOptionChipsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.groups}>
      <View role="radiogroup" aria-label={t('portfolio.studio.format')} style={styles.group}>
        <ChipRow>
          {FORMATS.map(format => (
            <Chip
              key={format}
              role="radio"
              label={t(`portfolio.studio.formats.${format}`)}
              isSelected={format === options.format}
              onPress={() => onChange({ ...options, format })}
            />
          ))}
        </ChipRow>
      </View>
      <ChipRow>
        {OVERLAYS.map(overlay => (
          <Chip
            key={overlay}
            role="checkbox"
            icon={options[overlay] ? 'check' : 'plus'}
            label={t(`portfolio.studio.${overlay}`)}
            isSelected={options[overlay]}
            onPress={() => onChange({ ...options, [overlay]: !options[overlay] })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  group: { flexShrink: 1 },
});
