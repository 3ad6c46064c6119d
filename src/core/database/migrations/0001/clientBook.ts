export const clientBookStatements = [
  `CREATE TABLE client (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, phone TEXT, email TEXT,
    birthDay INTEGER, birthMonth INTEGER, birthYear INTEGER,
    allergyTags TEXT NOT NULL, allergyNotes TEXT NOT NULL, needsAllergyReview INTEGER NOT NULL,
    referredByClientId TEXT, notes TEXT NOT NULL, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL,
    searchName TEXT NOT NULL
  )`,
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
];
