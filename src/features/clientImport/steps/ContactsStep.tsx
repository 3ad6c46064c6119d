import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../core/device/DeviceServices';
import type { DeviceContact } from '../../../core/device/importSources.types';
import { Button } from '../../../ui/components/Button';
import { EmptyState } from '../../../ui/components/EmptyState';
import { Text } from '../../../ui/components/Text';
import { TextButton } from '../../../ui/components/TextButton';
import { VirtualList } from '../../../ui/components/VirtualList';
import { SearchField } from '../../../ui/forms/SearchField';
import { Header } from '../../../ui/layout/Header';
import { Screen, useContentPadding } from '../../../ui/layout/Screen';
import { Row } from '../../../ui/layout/Stacks';
import { spacing } from '../../../ui/tokens';
import { indexContacts, searchContacts } from '../contactSearch';
import { ContactRow } from './ContactRow';

interface ContactsStepProps {
  contacts: DeviceContact[];
  selectedIds: ReadonlySet<string>;
  onChange: (selectedIds: ReadonlySet<string>) => void;
  onContinue: (selectedContacts: DeviceContact[]) => void;
}

function NoContacts() {
  const { t } = useTranslation();
  const { links } = useDevice();
  return (
    <Screen header={<Header title={t('clientImport.contacts.title')} />}>
      <EmptyState
        icon="contacts-outline"
        title={t('clientImport.contacts.emptyTitle')}
        message={t('clientImport.contacts.emptyMessage')}
      >
        <Button label={t('common.openSettings')} onPress={() => void links.openAppSettings()} />
      </EmptyState>
    </Screen>
  );
}

export function ContactsStep({ contacts, selectedIds, onChange, onContinue }: ContactsStepProps) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding(true);
  const [searchText, setSearchText] = useState('');
  const entries = useMemo(() => indexContacts(contacts), [contacts]);
  const matches = useMemo(() => searchContacts(entries, searchText), [entries, searchText]);
  if (entries.length === 0) return <NoContacts />;

  const areAllSelected = matches.every(({ id }) => selectedIds.has(id));

  function setSelected(changedContacts: DeviceContact[], isSelected: boolean): void {
    const ids = new Set(selectedIds);
    for (const { id } of changedContacts) {
      if (isSelected) ids.add(id);
      else ids.delete(id);
    }
    onChange(ids);
  }

  return (
    <Screen
      header={<Header title={t('clientImport.contacts.title')} />}
      isScrollable={false}
      footer={
        <Button
          label={
            selectedIds.size === 0
              ? t('clientImport.contacts.chooseFirst')
              : t('clientImport.contacts.continue', { count: selectedIds.size })
          }
          isDisabled={selectedIds.size === 0}
          onPress={() =>
            onContinue(entries.map(entry => entry.contact).filter(({ id }) => selectedIds.has(id)))
          }
        />
      }
    >
      <View style={{ paddingHorizontal: contentPadding.paddingHorizontal }}>
        <SearchField
          label={t('clientImport.contacts.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {matches.length > 0 && (
          <Row style={styles.toolbar}>
            <Text variant="caption" color="textMuted">
              {t('clientImport.contacts.count', { count: matches.length })}
            </Text>
            <TextButton
              label={t(`clientImport.contacts.${areAllSelected ? 'deselectAll' : 'selectAll'}`)}
              onPress={() => setSelected(matches, !areAllSelected)}
            />
          </Row>
        )}
      </View>
      <VirtualList
        data={matches}
        extraData={selectedIds}
        keyExtractor={contact => contact.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
        renderItem={({ item: contact }) => (
          <ContactRow
            contact={contact}
            isSelected={selectedIds.has(contact.id)}
            onToggle={() => setSelected([contact], !selectedIds.has(contact.id))}
          />
        )}
        ListEmptyComponent={
          <Text color="textMuted" isCentered style={styles.noMatches}>
            {t('common.noMatches')}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexWrap: 'wrap', justifyContent: 'space-between' },
  noMatches: { padding: spacing.xl },
});
