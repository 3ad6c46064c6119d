import type { Service } from '@foilio/domain/entities/scheduling';
import type { SqlExecutor } from '../../core/database/Database';
import { listRecords } from '../../core/database/readRecords';

export function listServices(database: SqlExecutor): Promise<Service[]> {
  return listRecords(database, 'service', 'ORDER BY name COLLATE NOCASE, id');
}
