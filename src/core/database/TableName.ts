import type { EntityName } from '@foilio/domain/entities/entities';

/** The tables whose changes are reported to queries. */
export type TableName = EntityName | 'syncOp' | 'localValue';
