import type { EntityName, Payload } from '../entities/entities';

export interface ClientDeletionRule {
  entity: EntityName;
  /** The field that holds the deleted client's id. */
  referenceField: string;
  /** The changes to a referencing record, or `delete`. */
  effect: Payload | 'delete';
}

/** Visits and payments keep their `clientId`, so past income does not change. */
export const CLIENT_DELETION_RULES: readonly ClientDeletionRule[] = [
  { entity: 'formula', referenceField: 'clientId', effect: 'delete' },
  { entity: 'pinnedReminder', referenceField: 'clientId', effect: 'delete' },
  { entity: 'appointment', referenceField: 'clientId', effect: 'delete' },
  { entity: 'bookingRequest', referenceField: 'clientId', effect: 'delete' },
  { entity: 'post', referenceField: 'clientId', effect: { clientId: null } },
  { entity: 'visit', referenceField: 'clientId', effect: { formulaId: null, formulaCopy: null } },
  { entity: 'client', referenceField: 'referredByClientId', effect: { referredByClientId: null } },
];
