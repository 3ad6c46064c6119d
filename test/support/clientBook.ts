import type { EntityInput, EntityName } from '@foilio/domain/entities/entities';
import type { AccountSession } from '../../src/core/session/AccountSession';
import {
  readVisitDraft,
  type VisitFields,
  type VisitSource,
} from '../../src/features/visits/visitDraft';
import { saveVisit } from '../../src/features/visits/visits.repository';
import { TEST_NOW } from './testClock';

export function createRecord<Name extends EntityName>(
  session: AccountSession,
  entity: Name,
  input: EntityInput<Name>,
) {
  return session.write(writer => writer.create(entity, input));
}

/** Opens Visit Log on `source`, enters `changes` and saves. */
export async function submitVisitLog(
  session: AccountSession,
  source: VisitSource,
  changes: Partial<VisitFields> = {},
): Promise<void> {
  const draft = await readVisitDraft(session.database, source, TEST_NOW);
  if (!draft) throw new Error(`readVisitDraft found no record for ${JSON.stringify(source)}`);
  await session.write(writer =>
    saveVisit(writer, draft, { ...draft.fields, ...changes }, 'America/Chicago'),
  );
}
