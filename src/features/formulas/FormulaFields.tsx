import { DEVELOPER_VOLUMES, type FormulaContent } from '@foilio/domain/entities/clientBook';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import { Card } from '../../ui/components/Card';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { FormTextField } from '../../ui/forms/FormTextField';
import { spacing } from '../../ui/tokens';
import type { formulaFormSchema } from './formulaForm';

const MIX_FIELDS = ['baseColor', 'highlights', 'toner'] as const;

interface FormulaFieldsProps {
  control: Control<z.input<typeof formulaFormSchema>, unknown, FormulaContent>;
}

export function FormulaFields({ control }: FormulaFieldsProps) {
  const { t } = useTranslation();
  const { field: developerVol } = useController({ control, name: 'developerVol' });
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('clients.formulas.form.title')}
        placeholder={t('clients.formulas.form.titlePlaceholder')}
        returnKeyType="next"
      />
      <Card style={styles.mix}>
        {MIX_FIELDS.map(name => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`clients.formulas.form.${name}`)}
            placeholder={t(`clients.formulas.form.${name}Placeholder`)}
            // Shade codes such as 09V and 7/43 must stay as typed.
            autoCorrect={false}
            autoCapitalize="none"
            spellCheck={false}
            multiline
            style={styles.mixInput}
          />
        ))}
      </Card>
      <ChoiceField
        label={t('clients.formulas.form.developer')}
        options={[
          { value: null, label: t('clients.formulas.form.noDeveloper') },
          ...DEVELOPER_VOLUMES.map(volume => ({
            value: volume,
            label: t('clients.formulas.volume', { volume }),
          })),
        ]}
        value={developerVol.value}
        isScrollable
        onChange={developerVol.onChange}
      />
      <FormTextField
        control={control}
        name="processMinutes"
        label={t('clients.formulas.form.processMinutes')}
        hint={t('clients.formulas.form.processMinutesHint')}
        suffix={t('clients.formulas.form.minuteUnit')}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('clients.formulas.form.notes')}
        placeholder={t('clients.formulas.form.notesPlaceholder')}
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({
  mix: { gap: spacing.md },
  // Starts at one line and grows with the text.
  mixInput: { minHeight: 0 },
});
