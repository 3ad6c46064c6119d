import { SUPPLY_CATEGORIES, type SupplyItem } from '@foilio/domain/entities/supplies';
import { normalizeForSearch } from '@foilio/domain/text';
import { i18n } from '../../core/i18n/i18n';

type SupplyCategory = SupplyItem['category'];

export type GroupedEntry<Item> =
  | { type: 'heading'; category: SupplyCategory }
  | { type: 'item'; item: Item; isLastInGroup: boolean };

/** Flattens `items` for a virtualized list, with a heading before each category that has any. */
export function groupByCategory<Item extends { category: SupplyCategory }>(
  items: readonly Item[],
): GroupedEntry<Item>[] {
  return SUPPLY_CATEGORIES.flatMap((category): GroupedEntry<Item>[] => {
    const group = items.filter(item => item.category === category);
    if (group.length === 0) return [];
    return [
      { type: 'heading', category },
      ...group.map((item, index) => ({
        type: 'item' as const,
        item,
        isLastInGroup: index === group.length - 1,
      })),
    ];
  });
}

/** Each word of `searchText` must occur in the name, brand, shade or category. */
export function searchSupplies<Item extends SupplyItem>(items: Item[], searchText: string): Item[] {
  const words = normalizeForSearch(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  const categoryLabels = i18n.t('money.supplies.categories', { returnObjects: true });
  return items.filter(({ name, brand, shade, category }) => {
    const text = normalizeForSearch([name, brand, shade, categoryLabels[category]].join(' '));
    return words.every(word => text.includes(word));
  });
}
