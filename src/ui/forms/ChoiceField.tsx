import { View } from 'react-native';
import { Chip } from '../components/Chip';
import { ChipRow } from '../components/ChipRow';
import { Field, type FieldProps } from './Field';

interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isScrollable?: boolean;
}

/** One choice from a short list, as chips. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  isScrollable,
  ...fieldProps
}: ChoiceFieldProps<Value>) {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label}>
        <ChipRow isScrollable={isScrollable}>
          {options.map(option => (
            <Chip
              key={String(option.value)}
              role="radio"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ChipRow>
      </View>
    </Field>
  );
}
