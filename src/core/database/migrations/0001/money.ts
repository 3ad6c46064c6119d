export const moneyStatements = [
  `CREATE TABLE payment (
    id TEXT PRIMARY KEY, visitId TEXT, clientId TEXT, date TEXT NOT NULL, amountCents INTEGER NOT NULL,
    tipCents INTEGER NOT NULL, method TEXT NOT NULL, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL
  )`,
  'CREATE INDEX paymentByDate ON payment (date, amountCents, tipCents)',
  'CREATE INDEX paymentByClient ON payment (clientId)',
  `CREATE TABLE expense (
    id TEXT PRIMARY KEY, date TEXT NOT NULL, amountCents INTEGER NOT NULL, category TEXT NOT NULL,
    isExtraRent INTEGER NOT NULL, note TEXT NOT NULL, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL
  )`,
  'CREATE INDEX expenseByDate ON expense (date)',
  `CREATE TABLE rentRate (
    id TEXT PRIMARY KEY, effectiveDate TEXT NOT NULL, amountCents INTEGER NOT NULL,
    period TEXT NOT NULL, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL
  )`,
  `CREATE TABLE supplyItem (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, category TEXT NOT NULL, brand TEXT, shade TEXT,
    unit TEXT NOT NULL, lowThreshold REAL NOT NULL, reorderQty REAL NOT NULL,
    createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL
  )`,
  `CREATE TABLE supplyAdjustment (
    id TEXT PRIMARY KEY, supplyItemId TEXT NOT NULL, kind TEXT NOT NULL, quantity REAL NOT NULL,
    createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL
  )`,
  'CREATE INDEX supplyAdjustmentByItem ON supplyAdjustment (supplyItemId, createdAt, id)',
];
