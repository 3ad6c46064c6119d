import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';

export function EmptyClientBook() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="account-heart-outline"
      sideIcons={['content-cut', 'flask-outline']}
      title={t('clients.list.emptyTitle')}
      message={t('clients.list.emptyMessage')}
    >
      <Button
        label={t('clients.list.emptyAdd')}
        onPress={() => navigation.navigate('ClientEdit')}
      />
      <Button
        label={t('clients.list.emptyImport')}
        variant="secondary"
        onPress={() => navigation.navigate('ClientImport')}
      />
    </EmptyState>
  );
}

interface NoClientMatchesProps {
  searchText: string;
  isFiltered: boolean;
  onClearFilter: () => void;
}

export function NoClientMatches({ searchText, isFiltered, onClearFilter }: NoClientMatchesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (searchText === '') {
    return isFiltered ? (
      <EmptyState
        icon="calendar-check-outline"
        title={t('clients.list.nobodyDueTitle')}
        message={t('clients.list.nobodyDueMessage')}
      />
    ) : null;
  }
  return (
    <EmptyState
      icon="account-search-outline"
      title={t('clients.list.noMatchTitle')}
      message={t('clients.list.noMatchMessage')}
    >
      <Button
        label={t(isFiltered ? 'clients.list.searchEveryone' : 'clients.list.noMatchAdd')}
        variant="secondary"
        onPress={
          isFiltered ? onClearFilter : () => navigation.navigate('ClientEdit', { searchText })
        }
      />
    </EmptyState>
  );
}
