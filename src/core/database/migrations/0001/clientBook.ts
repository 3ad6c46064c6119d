/** Marks a client's activity columns as stale whenever one of their rows in `table` changes. */
function createActivityTriggers(table: 'visit' | 'appointment'): string[] {
  const invalidate = 'UPDATE client SET isActivityStale = 1 WHERE NOT isActivityStale';
  return [
    `CREATE TRIGGER ${table}InsertInvalidatesClient AFTER INSERT ON ${table}
    BEGIN ${invalidate} AND id = new.clientId; END`,
    `CREATE TRIGGER ${table}UpdateInvalidatesClient AFTER UPDATE ON ${table}
    BEGIN ${invalidate} AND id IN (old.clientId, new.clientId); END`,
    `CREATE TRIGGER ${table}DeleteInvalidatesClient AFTER DELETE ON ${table}
    BEGIN ${invalidate} AND id = old.clientId; END`,
  ];
}

/** A client without a median gap uses the rebook interval of their last service. */
function createServiceTriggers(): string[] {
  const invalidateClients = (row: 'old' | 'new') => `
    UPDATE client SET isActivityStale = 1
    WHERE lastVisitAt IS NOT NULL AND medianGapDays IS NULL AND NOT isActivityStale AND (
      lastService = ${row}.name COLLATE NOCASE
      OR EXISTS (SELECT 1 FROM appointment WHERE clientId = client.id AND serviceId = ${row}.id)
    );`;
  return [
    `CREATE TRIGGER serviceInsertInvalidatesClients AFTER INSERT ON service
    WHEN new.rebookIntervalWeeks IS NOT NULL BEGIN ${invalidateClients('new')} END`,
    `CREATE TRIGGER serviceUpdateInvalidatesClients AFTER UPDATE ON service
    WHEN new.name <> old.name OR new.rebookIntervalWeeks IS NOT old.rebookIntervalWeeks
    BEGIN ${invalidateClients('old')} ${invalidateClients('new')} END`,
    `CREATE TRIGGER serviceDeleteInvalidatesClients AFTER DELETE ON service
    WHEN old.rebookIntervalWeeks IS NOT NULL BEGIN ${invalidateClients('old')} END`,
  ];
}

export const clientBookStatements = [
  // The columns from isActivityStale on are a cache that refreshClientActivity fills.
  `CREATE TABLE client (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, phone TEXT, email TEXT,
    birthDay INTEGER, birthMonth INTEGER, birthYear INTEGER,
    allergyTags TEXT NOT NULL, allergyNotes TEXT NOT NULL, needsAllergyReview INTEGER NOT NULL,
    referredByClientId TEXT, notes TEXT NOT NULL, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL,
    searchName TEXT NOT NULL,
    isActivityStale INTEGER NOT NULL DEFAULT 1, lastVisitAt TEXT, lastService TEXT,
    medianGapDays REAL, rebookDueAt TEXT, lastBookedStart TEXT
  )`,
  'CREATE INDEX clientByStaleActivity ON client (isActivityStale) WHERE isActivityStale',
  'CREATE INDEX clientByLastVisit ON client (lastVisitAt DESC, searchName, phone)',
  `CREATE INDEX clientByRebookDue ON client (rebookDueAt, lastBookedStart, searchName, phone)
    WHERE rebookDueAt IS NOT NULL`,
  'CREATE INDEX clientByName ON client (searchName, phone)',
  'CREATE INDEX clientByPhone ON client (phone)',
  'CREATE INDEX clientByBirthday ON client (birthMonth, birthDay) WHERE birthMonth IS NOT NULL',
  'CREATE INDEX clientByReferrer ON client (referredByClientId) WHERE referredByClientId IS NOT NULL',
  `CREATE TABLE pinnedReminder (
    id TEXT PRIMARY KEY, clientId TEXT NOT NULL, text TEXT NOT NULL,
    createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL
  )`,
  'CREATE INDEX pinnedReminderByClient ON pinnedReminder (clientId)',
  `CREATE TABLE formula (
    id TEXT PRIMARY KEY, clientId TEXT NOT NULL, title TEXT NOT NULL, baseColor TEXT NOT NULL,
    highlights TEXT NOT NULL, toner TEXT NOT NULL, developerVol INTEGER, processMinutes INTEGER,
    notes TEXT NOT NULL, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL
  )`,
  'CREATE INDEX formulaByClient ON formula (clientId)',
  `CREATE TABLE visit (
    id TEXT PRIMARY KEY, clientId TEXT, date TEXT NOT NULL, service TEXT NOT NULL, formulaId TEXT,
    formulaCopy TEXT, priceChargedCents INTEGER NOT NULL, productCostCents INTEGER NOT NULL,
    postIds TEXT NOT NULL, appointmentId TEXT, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL
  )`,
  'CREATE INDEX visitByClient ON visit (clientId, date)',
  'CREATE INDEX visitByDate ON visit (date, productCostCents, priceChargedCents, service)',
  ...createActivityTriggers('visit'),
  ...createActivityTriggers('appointment'),
  ...createServiceTriggers(),
];
