import type { EntityName } from '@foilio/domain/entities/entities';

/** The tables whose changes are reported to queries. `syncState` is one row of `localValue`. */
export type TableName = EntityName | 'syncOp' | 'syncState' | 'localValue';
