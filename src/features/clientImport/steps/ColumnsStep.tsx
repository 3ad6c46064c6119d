import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../ui/components/Badge';
import { Banner } from '../../../ui/components/Banner';
import { Button } from '../../../ui/components/Button';
import { Card } from '../../../ui/components/Card';
import { ListRow } from '../../../ui/components/ListRow';
import { Section } from '../../../ui/components/Section';
import { Text } from '../../../ui/components/Text';
import { ChoiceField } from '../../../ui/forms/ChoiceField';
import { Header } from '../../../ui/layout/Header';
import { Screen } from '../../../ui/layout/Screen';
import { Sheet } from '../../../ui/overlays/Sheet';
import {
  COLUMN_FIELDS,
  type ClientTable,
  type ColumnField,
  type TableColumn,
} from '../clientImport.types';
import { findSampleValue, hasNameColumn, setColumnField } from '../clientTable';

interface ColumnsStepProps {
  /** The sheets of a workbook, with their guessed columns. */
  tables: ClientTable[];
  table: ClientTable;
  onChange: (table: ClientTable) => void;
  onContinue: () => void;
}

export function ColumnsStep({ tables, table, onChange, onContinue }: ColumnsStepProps) {
  const { t } = useTranslation();
  // The column outlives `isSheetOpen`, so the sheet keeps its content while it closes.
  const [editedColumn, setEditedColumn] = useState<TableColumn | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const filledColumns = table.columns
    .map(column => ({ ...column, sampleValue: findSampleValue(table, column) }))
    .filter(({ sampleValue }) => sampleValue !== '');
  const getColumnName = ({ name, index }: TableColumn) =>
    name || t('clientImport.columns.unnamed', { number: index + 1 });

  function editColumn(column: TableColumn): void {
    setEditedColumn(column);
    setIsSheetOpen(true);
  }

  function chooseField(column: TableColumn, field: ColumnField): void {
    setIsSheetOpen(false);
    onChange(setColumnField(table, column.index, field));
  }

  function renderGroup(group: 'imported' | 'ignored') {
    const isIgnored = group === 'ignored';
    const columns = filledColumns.filter(({ field }) => (field === 'ignored') === isIgnored);
    if (columns.length === 0) return null;
    return (
      <Section title={t(`clientImport.columns.${group}`)}>
        <Card variant="list">
          {columns.map((column, index) => (
            <ListRow
              key={column.index}
              title={getColumnName(column)}
              subtitle={column.sampleValue}
              trailing={!isIgnored && <Badge label={t(`clientImport.fields.${column.field}`)} />}
              hasChevron
              hasDivider={index < columns.length - 1}
              onPress={() => editColumn(column)}
            />
          ))}
        </Card>
      </Section>
    );
  }

  return (
    <Screen
      header={<Header title={t('clientImport.columns.title')} />}
      footer={
        <Button
          label={t('clientImport.columns.continue')}
          isDisabled={!hasNameColumn(table)}
          onPress={onContinue}
        />
      }
    >
      {tables.length > 1 && (
        <ChoiceField
          label={t('clientImport.columns.sheet')}
          options={tables.map(sheet => ({ value: sheet.sheetName, label: sheet.sheetName }))}
          value={table.sheetName}
          onChange={name => onChange(tables.find(sheet => sheet.sheetName === name) ?? table)}
        />
      )}
      {hasNameColumn(table) ? (
        <Text color="textMuted">
          {t('clientImport.columns.hint', { count: table.rows.length })}
        </Text>
      ) : (
        <Banner tone="warning" icon="alert-circle" message={t('clientImport.columns.needsName')} />
      )}
      {renderGroup('imported')}
      {renderGroup('ignored')}
      <Sheet
        title={editedColumn ? getColumnName(editedColumn) : ''}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        {editedColumn && (
          <ChoiceField
            label={t('clientImport.columns.field')}
            options={COLUMN_FIELDS.map(field => ({
              value: field,
              label: t(`clientImport.fields.${field}`),
            }))}
            value={editedColumn.field}
            onChange={field => chooseField(editedColumn, field)}
          />
        )}
      </Sheet>
    </Screen>
  );
}
