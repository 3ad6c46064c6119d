import type { Formula, FormulaContent } from '@foilio/domain/entities/clientBook';
import type { Instant } from '@foilio/domain/time/instant';
import type { SqlExecutor } from '../../core/database/Database';
import { getRecord } from '../../core/database/readRecords';
import type { RecordWriter } from '../../core/sync/RecordWriter';
import { isAtFreeLimit } from '../plan/freeLimit';

export interface ClientFormula extends Formula {
  lastUsedAt: Instant | null;
}

/** Most recently used first. A formula that no visit has used yet counts from its creation. */
export function listClientFormulas(
  database: SqlExecutor,
  clientId: string,
): Promise<ClientFormula[]> {
  return database.query<ClientFormula>(
    `SELECT *, (
      SELECT max(date) FROM visit WHERE clientId = formula.clientId AND formulaId = formula.id
    ) AS lastUsedAt
    FROM formula WHERE clientId = ?
    ORDER BY coalesce(lastUsedAt, createdAt) DESC, createdAt DESC, id`,
    [clientId],
  );
}

export function getFormulaContent(formula: FormulaContent): FormulaContent {
  const { title, baseColor, highlights, toner, developerVol, processMinutes, notes } = formula;
  return { title, baseColor, highlights, toner, developerVol, processMinutes, notes };
}

interface FormulaSave {
  clientId: string;
  content: FormulaContent;
  /** The formula that the form opened with. Null creates one. */
  baseline: Formula | null;
}

/** The free limit applies only to a new formula. At the limit nothing is written. */
export async function saveFormula(
  writer: RecordWriter,
  { clientId, content, baseline }: FormulaSave,
): Promise<'saved' | 'limitReached'> {
  if (baseline) {
    await writer.update('formula', baseline.id, content, baseline);
    return 'saved';
  }
  if (await isAtFreeLimit(writer, 'formula')) return 'limitReached';
  // Throws when the client was deleted while the form was open.
  await getRecord(writer, 'client', clientId);
  await writer.create('formula', { ...content, clientId });
  return 'saved';
}
