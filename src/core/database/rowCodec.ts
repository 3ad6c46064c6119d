import {
  ENTITY_SCHEMAS,
  type EntityFields,
  type EntityName,
  type Payload,
} from '@foilio/domain/entities/entities';
import { normalizeForSearch } from '@foilio/domain/text';
import type { SqlRow, SqlValue } from '../device/storage.types';

type FieldLists = { [Name in EntityName]?: (keyof EntityFields<Name> & string)[] };

// A table has its entity's name, and a column has its field's name. These fields need conversion.
const BOOLEAN_FIELDS: FieldLists = {
  stylist: ['uses24HourClock'],
  client: ['needsAllergyReview'],
  post: ['isPublic'],
  expense: ['isExtraRent'],
  service: ['isPublic'],
};
const JSON_FIELDS: FieldLists = {
  stylist: ['workingHours'],
  client: ['allergyTags'],
  visit: ['formulaCopy', 'postIds'],
  post: ['tags'],
};

export function listRecordColumns(entity: EntityName): string[] {
  return ['id', 'updatedAt', ...Object.keys(ENTITY_SCHEMAS[entity].shape)];
}

/** The record's columns, then the columns that are derived from them. */
export function listStoredColumns(entity: EntityName): string[] {
  return entity === 'client'
    ? [...listRecordColumns(entity), 'searchName']
    : listRecordColumns(entity);
}

export function encodeColumn(record: Payload, column: string): SqlValue {
  const value = column === 'searchName' ? normalizeForSearch(String(record.name)) : record[column];
  if (typeof value === 'string' || typeof value === 'number') return value;
  if (typeof value === 'boolean') return Number(value);
  return value === null || value === undefined ? null : JSON.stringify(value);
}

/** Converts, in place, the boolean and JSON columns of `entity` that `row` has. */
export function decodeRow<Decoded>(entity: EntityName, row: SqlRow): Decoded {
  const decoded: Payload = row;
  for (const field of BOOLEAN_FIELDS[entity] ?? []) {
    if (field in row) decoded[field] = row[field] === 1;
  }
  for (const field of JSON_FIELDS[entity] ?? []) {
    const json = row[field];
    if (typeof json === 'string') decoded[field] = JSON.parse(json);
  }
  return decoded as Decoded;
}
