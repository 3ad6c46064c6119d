import { createLocalDate, formatLocalDate } from '@foilio/domain/time/localDate';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/components/Text';
import { TextButton } from '../../ui/components/TextButton';
import { SelectField } from '../../ui/forms/SelectField';
import { TextField } from '../../ui/forms/TextField';
import { Column, Row } from '../../ui/layout/Stacks';
import type { ClientFormControl } from './clientForm';

function formatMonth(month: number, pattern: 'MMM' | 'MMMM'): string {
  return formatLocalDate(createLocalDate(2000, month, 1), pattern);
}

const MONTH_OPTIONS = Array.from({ length: 12 }, (_, index) => ({
  value: index + 1,
  label: formatMonth(index + 1, 'MMMM'),
}));

export function BirthdayFields({ control }: { control: ClientFormControl }) {
  const { t } = useTranslation();
  const { field: month } = useController({
    control,
    name: 'birthMonth',
    rules: { deps: ['birthDay'] },
  });
  const { field: day, fieldState: dayState } = useController({ control, name: 'birthDay' });
  const { field: year, fieldState: yearState } = useController({ control, name: 'birthYear' });
  const error = dayState.error?.message ?? yearState.error?.message;

  function clearBirthday(): void {
    year.onChange('');
    day.onChange('');
    month.onChange(null);
  }

  return (
    <Column gap="xs">
      <Row gap="xs" align="flex-start">
        <SelectField
          label={t('clients.form.birthMonth')}
          options={MONTH_OPTIONS}
          value={month.value}
          valueText={month.value === null ? undefined : formatMonth(month.value, 'MMM')}
          isInvalid={dayState.invalid}
          isFlexible
          onChange={month.onChange}
        />
        <TextField
          ref={day.ref}
          label={t('clients.form.birthDay')}
          value={day.value}
          inputMode="numeric"
          maxLength={2}
          isInvalid={dayState.invalid}
          isFlexible
          onChangeText={day.onChange}
        />
        <TextField
          ref={year.ref}
          label={t('clients.form.birthYear')}
          value={year.value}
          inputMode="numeric"
          maxLength={4}
          isInvalid={yearState.invalid}
          isFlexible
          onChangeText={year.onChange}
        />
      </Row>
      <Row>
        <Column isFlexible>
          <Text variant="caption" color={error ? 'danger' : 'textMuted'} aria-live="polite">
            {error ?? t('clients.form.birthdayHint')}
          </Text>
        </Column>
        {month.value !== null && (
          <TextButton
            label={t('common.remove')}
            accessibilityLabel={t('clients.form.removeBirthday')}
            onPress={clearBirthday}
          />
        )}
      </Row>
    </Column>
  );
}
