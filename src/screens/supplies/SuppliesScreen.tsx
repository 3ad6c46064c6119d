import { isLowStock } from '@foilio/domain/stock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupedSupplyList } from '../../features/supplies/GroupedSupplyList';
import { LowStockBanner } from '../../features/supplies/LowStockBanner';
import { searchSupplies } from '../../features/supplies/supplyList';
import { SupplyRow } from '../../features/supplies/SupplyRow';
import { useSupplies } from '../../features/supplies/useSupplies';
import { useSyncRefresh } from '../../features/sync/useSyncRefresh';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { IconButton } from '../../ui/components/IconButton';
import { SearchField } from '../../ui/forms/SearchField';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';
import { Row } from '../../ui/layout/Stacks';
import { useGutter } from '../../ui/layout/useGutter';

export function SuppliesScreen({ navigation }: ScreenProps<'Supplies'>) {
  const { t } = useTranslation();
  const gutter = useGutter();
  const refresh = useSyncRefresh();
  const supplies = useSupplies();
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;

  const title = t('money.supplies.title');
  const addCommon = {
    label: t('money.supplies.addCommon'),
    onPress: () => navigation.navigate('SupplyPresets'),
  };
  const addCustom = {
    label: t('money.supplies.addCustom'),
    onPress: () => navigation.navigate('SupplyEdit'),
  };

  if (!supplies || supplies.length === 0) {
    return (
      <Screen header={<Header title={title} />}>
        {supplies && (
          <EmptyState
            icon="bottle-tonic-outline"
            sideIcons={['flask-outline', 'spray-bottle']}
            title={t('money.supplies.emptyTitle')}
            message={t('money.supplies.emptyMessage')}
          >
            <Button {...addCommon} />
            <Button {...addCustom} variant="secondary" />
          </EmptyState>
        )}
      </Screen>
    );
  }

  const searchButton = (
    <IconButton
      icon={isSearching ? 'magnify-close' : 'magnify'}
      label={t(isSearching ? 'money.supplies.closeSearch' : 'common.search')}
      onPress={() => setSearchText(isSearching ? null : '')}
    />
  );
  return (
    <Screen
      header={
        <>
          <Header title={title} action={searchButton} />
          {isSearching && (
            <View style={{ paddingHorizontal: gutter }}>
              <SearchField
                label={t('money.supplies.search')}
                value={searchText}
                onChangeText={setSearchText}
                autoFocus
              />
            </View>
          )}
        </>
      }
      footer={
        <Row align="stretch">
          <Button {...addCustom} variant="secondary" isFlexible />
          <Button {...addCommon} isFlexible />
        </Row>
      }
      isScrollable={false}
    >
      <GroupedSupplyList
        items={searchSupplies(supplies, searchText ?? '')}
        getKey={supply => supply.id}
        renderItem={supply => <SupplyRow supply={supply} />}
        header={
          isSearching ? null : <LowStockBanner lowCount={supplies.filter(isLowStock).length} />
        }
        emptyState={
          <EmptyState
            icon="magnify"
            title={t('money.supplies.noMatchTitle')}
            message={t('money.supplies.noMatchMessage')}
          />
        }
        refresh={refresh}
      />
    </Screen>
  );
}
