import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../ui/components/Chip';
import { ChipRow } from '../../../ui/components/ChipRow';
import { VirtualList } from '../../../ui/components/VirtualList';
import { useContentPadding } from '../../../ui/layout/Screen';
import { Column } from '../../../ui/layout/Stacks';
import type { ClientRow, ClientTable, ImportRows, SkippedRow } from '../clientImport.types';
import { ImportedClientRow, SkippedClientRow } from './ImportListRows';

const FILTERS = ['new', 'flagged', 'skipped'] as const;
type RowFilter = (typeof FILTERS)[number];

interface ImportRowListProps {
  source: ClientTable['source'];
  rows: ImportRows;
  /** The first of these filters that has rows starts selected. */
  preferredFilters: RowFilter[];
  /** Scrolls with the list, above the filters. */
  children: ReactNode;
}

function groupRows({ clientRows, skippedRows }: ImportRows) {
  return {
    new: clientRows,
    flagged: clientRows.filter(row => row.warnings.length > 0 || row.client.needsAllergyReview),
    skipped: skippedRows,
  };
}

export function ImportRowList({ source, rows, preferredFilters, children }: ImportRowListProps) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding(true);
  const rowsByFilter = useMemo(() => groupRows(rows), [rows]);
  const hasRows = (filter: RowFilter) => rowsByFilter[filter].length > 0;
  const [selectedFilter, setSelectedFilter] = useState(preferredFilters.find(hasRows) ?? 'new');

  return (
    <VirtualList<ClientRow | SkippedRow>
      data={rowsByFilter[selectedFilter]}
      keyExtractor={row => String(row.rowNumber)}
      getItemType={row => ('client' in row ? 'client' : 'skipped')}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
      renderItem={({ item: row }) =>
        'client' in row ? (
          <ImportedClientRow row={row} />
        ) : (
          <SkippedClientRow row={row} source={source} />
        )
      }
      ListHeaderComponent={
        <Column>
          {children}
          <View role="radiogroup" aria-label={t('clientImport.list.filter')}>
            <ChipRow>
              {FILTERS.filter(hasRows).map(filter => (
                <Chip
                  key={filter}
                  role="radio"
                  label={t(`clientImport.list.${filter}`, { total: rowsByFilter[filter].length })}
                  isSelected={filter === selectedFilter}
                  onPress={() => setSelectedFilter(filter)}
                />
              ))}
            </ChipRow>
          </View>
        </Column>
      }
    />
  );
}
