import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { IconCircle } from '../../ui/components/IconCircle';
import { ListRow } from '../../ui/components/ListRow';
import { Text } from '../../ui/components/Text';
import { SearchField } from '../../ui/forms/SearchField';
import { Sheet } from '../../ui/overlays/Sheet';
import { spacing } from '../../ui/tokens';
import { ClientList } from './ClientList';
import { QuickClientForm } from './QuickClientForm';
import { useClientList } from './useClientList';

const AVATAR_SIZE = 44;

interface ClientSearchProps {
  onChoose: (clientId: string | null) => void;
  canClear?: boolean;
  canAddClient?: boolean;
  excludedClientId?: string;
}

function ClientSearch({ onChoose, canClear, canAddClient, excludedClientId }: ClientSearchProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const { items, loadMore } = useClientList('lastVisit', searchText);

  if (isAdding) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
        <QuickClientForm
          searchText={searchText}
          onChoose={onChoose}
          onCancel={() => setIsAdding(false)}
        />
      </ScrollView>
    );
  }

  return (
    <>
      <SearchField
        label={t('clients.list.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ClientList
        data={items?.filter(client => client.id !== excludedClientId)}
        resultKey={searchText}
        onEndReached={loadMore}
        onPressClient={client => onChoose(client.id)}
        ListHeaderComponent={
          <>
            {canAddClient && (
              <ListRow
                title={t('clients.picker.newClient')}
                leading={<IconCircle icon="account-plus-outline" size={AVATAR_SIZE} />}
                onPress={() => setIsAdding(true)}
              />
            )}
            {canClear && (
              <ListRow
                title={t('clients.picker.noClient')}
                leading={
                  <IconCircle icon="account-off-outline" tone="neutral" size={AVATAR_SIZE} />
                }
                onPress={() => onChoose(null)}
              />
            )}
          </>
        }
        ListEmptyComponent={
          items && (
            <Text color="textMuted" isCentered style={styles.emptyMessage}>
              {t(searchText === '' ? 'clients.picker.empty' : 'common.noMatches')}
            </Text>
          )
        }
      />
    </>
  );
}

interface ClientPickerSheetProps extends ClientSearchProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  onClosed?: () => void;
}

export function ClientPickerSheet({
  title,
  isVisible,
  onClose,
  onClosed,
  ...props
}: ClientPickerSheetProps) {
  return (
    <Sheet title={title} isVisible={isVisible} isFullHeight onClose={onClose} onClosed={onClosed}>
      <ClientSearch {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  emptyMessage: { padding: spacing.xl },
});
