import type { Client } from '@foilio/domain/entities/clientBook';
import type { EntityName, EntityRecord } from '@foilio/domain/entities/entities';
import { listRecords } from '../../src/core/database/readRecords';
import type { AccountSession } from '../../src/core/session/AccountSession';

export const TIME_ZONE = 'America/Chicago';

/** What the stylist did to a client's allergies. Each tag and each line of notes is added once. */
export interface AllergyEdit {
  clientId: string;
  added: string[];
  removed: string[];
}

export interface ActionContext {
  session: AccountSession;
  /** A random integer that selects records and values. */
  choice: number;
  /** Differs for every action of a history, so that each write is recognizable. */
  uniqueText: string;
  /** The client that an open form started with, which can be outdated when the form is saved. */
  form: { client: Client | null };
  recordAllergyEdit(edit: AllergyEdit): void;
}

export type Action = (context: ActionContext) => Promise<unknown>;

export function pickItem<Item>(items: readonly Item[], choice: number): Item {
  return items[choice % items.length];
}

/** An action on one of the device's records of `entity`. It does nothing when there is none. */
export function createRecordAction<Name extends EntityName>(
  entity: Name,
  run: (context: ActionContext, record: EntityRecord<Name>) => Promise<unknown>,
): Action {
  return async context => {
    const records = await listRecords(context.session.database, entity, 'ORDER BY id');
    if (records.length === 0) return;
    // The remaining digits select the values, independently of the record.
    const choice = Math.floor(context.choice / 10);
    await run({ ...context, choice }, pickItem(records, context.choice));
  };
}

export function createDeleteAction(entity: EntityName): Action {
  return createRecordAction(entity, ({ session }, { id }) =>
    session.write(writer => writer.delete(entity, id)),
  );
}
