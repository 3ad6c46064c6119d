import { normalizeForSearch } from '@foilio/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { Text } from '../components/Text';
import { VirtualList } from '../components/VirtualList';
import { Sheet } from '../overlays/Sheet';
import { PickerField, type PickerFieldProps } from './PickerField';
import { SearchField } from './SearchField';

const MAX_UNSEARCHED_OPTION_COUNT = 12;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Matched by the search, and not shown. */
  keywords?: string;
}

interface OptionListProps<Value> {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function OptionList<Value>({ options, value, onChange }: OptionListProps<Value>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  const renderOption = (option: SelectOption<Value>, key?: string) => (
    <ListRow
      key={key}
      title={option.label}
      subtitle={option.description}
      trailing={option.value === value && <Icon name="check" color="accentText" />}
      onPress={() => onChange(option.value)}
    />
  );
  if (options.length <= MAX_UNSEARCHED_OPTION_COUNT) {
    return <View>{options.map(option => renderOption(option, String(option.value)))}</View>;
  }

  const searchKey = normalizeForSearch(searchText);
  const matches = options.filter(option =>
    normalizeForSearch([option.label, option.description, option.keywords].join(' ')).includes(
      searchKey,
    ),
  );
  return (
    <>
      <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
      <VirtualList
        data={matches}
        keyExtractor={option => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text color="textMuted" isCentered>
            {t('common.noMatches')}
          </Text>
        }
      />
    </>
  );
}

/** Opens its options in a sheet. A long list is searchable. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: OptionListProps<Value> & Omit<PickerFieldProps, 'onPress'>) {
  const [isOpen, setIsOpen] = useState(false);

  function chooseValue(chosenValue: Value): void {
    setIsOpen(false);
    onChange(chosenValue);
  }

  return (
    <>
      <PickerField
        valueText={options.find(option => option.value === value)?.label}
        {...fieldProps}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={fieldProps.label}
        isVisible={isOpen}
        isFullHeight={options.length > MAX_UNSEARCHED_OPTION_COUNT}
        onClose={() => setIsOpen(false)}
      >
        <OptionList options={options} value={value} onChange={chooseValue} />
      </Sheet>
    </>
  );
}
