import type { SupplyItem } from '@foilio/domain/entities/supplies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../ui/components/Text';
import { VirtualList } from '../../ui/components/VirtualList';
import { useContentPadding } from '../../ui/layout/Screen';
import { createStyles } from '../../ui/theme';
import { heights, spacing } from '../../ui/tokens';
import { groupByCategory, type GroupedEntry } from './supplyList';

interface GroupedSupplyListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** The children of the item's horizontal row. */
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement | null;
  emptyState?: ReactElement;
  refresh?: { refreshing: boolean; onRefresh: () => void };
}

export function GroupedSupplyList<Item extends Pick<SupplyItem, 'category'>>({
  items,
  getKey,
  renderItem,
  header,
  emptyState,
  refresh,
}: GroupedSupplyListProps<Item>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const contentPadding = useContentPadding(true);

  function renderEntry({ item: entry }: { item: GroupedEntry<Item> }) {
    if (entry.type === 'heading') {
      return (
        <Text variant="overline" color="textMuted" role="heading" style={styles.heading}>
          {t(`money.supplies.categories.${entry.category}`)}
        </Text>
      );
    }
    return (
      <View style={[styles.row, !entry.isLastInGroup && styles.divider]}>
        {renderItem(entry.item)}
      </View>
    );
  }

  return (
    <VirtualList
      data={groupByCategory(items)}
      keyExtractor={entry => (entry.type === 'heading' ? entry.category : getKey(entry.item))}
      getItemType={entry => entry.type}
      renderItem={renderEntry}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      ListEmptyComponentStyle={styles.emptyState}
      {...refresh}
    />
  );
}

const useStyles = createStyles(colors => ({
  header: { paddingTop: 4 },
  emptyState: { paddingTop: spacing.xl },
  heading: { paddingTop: spacing.lg },
  row: { minHeight: heights.row, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
}));
