/** Applies the adjustment `NEW`, which follows all others of its item, in constant time. */
const APPLY_LATEST_ADJUSTMENT = `
  INSERT INTO supplyStock VALUES (NEW.supplyItemId, max(0, round(NEW.quantity * 1000)))
  ON CONFLICT (supplyItemId) DO UPDATE SET thousandths =
    max(0, iif(NEW.kind = 'step', thousandths, 0) + round(NEW.quantity * 1000));`;

const HAS_LATER_ADJUSTMENT = `EXISTS (
  SELECT 1 FROM supplyAdjustment
  WHERE supplyItemId = NEW.supplyItemId AND (createdAt, id) > (NEW.createdAt, NEW.id))`;

/**
 * Replays an item's adjustments from its latest count. Stopping at 0 after each one equals
 * adding the deepest deficit of the running total to the sum.
 */
function buildStockReplay(supplyItemId: string): string {
  return `
    INSERT INTO supplyStock
    SELECT ${supplyItemId}, coalesce(sum(delta) - min(0, min(runningTotal)), 0) FROM (
      SELECT round(quantity * 1000) AS delta,
        sum(round(quantity * 1000)) OVER (ORDER BY createdAt, id) AS runningTotal
      FROM supplyAdjustment AS adjustment
      WHERE supplyItemId = ${supplyItemId} AND NOT EXISTS (
        SELECT 1 FROM supplyAdjustment WHERE supplyItemId = ${supplyItemId} AND kind = 'count'
          AND (createdAt, id) > (adjustment.createdAt, adjustment.id))
    ) WHERE true
    ON CONFLICT (supplyItemId) DO UPDATE SET thousandths = excluded.thousandths;`;
}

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
  `CREATE INDEX supplyCountByItem ON supplyAdjustment (supplyItemId, createdAt, id)
    WHERE kind = 'count'`,
  // Derived by the triggers below, so that reading stock does not depend on the adjustment count.
  // Integer thousandths of a unit avoid floating-point drift.
  'CREATE TABLE supplyStock (supplyItemId TEXT PRIMARY KEY, thousandths INTEGER NOT NULL) WITHOUT ROWID',
  `CREATE TRIGGER supplyStockOnAppend AFTER INSERT ON supplyAdjustment
    WHEN NOT ${HAS_LATER_ADJUSTMENT} BEGIN ${APPLY_LATEST_ADJUSTMENT} END`,
  `CREATE TRIGGER supplyStockOnLateInsert AFTER INSERT ON supplyAdjustment
    WHEN ${HAS_LATER_ADJUSTMENT} BEGIN ${buildStockReplay('NEW.supplyItemId')} END`,
  `CREATE TRIGGER supplyStockOnUpdate AFTER UPDATE ON supplyAdjustment
    WHEN (OLD.supplyItemId, OLD.kind, OLD.quantity, OLD.createdAt)
      <> (NEW.supplyItemId, NEW.kind, NEW.quantity, NEW.createdAt)
    BEGIN ${buildStockReplay('OLD.supplyItemId')} ${buildStockReplay('NEW.supplyItemId')} END`,
  // A deleted item keeps its last stock, for a device that restores its copy of the item.
  `CREATE TRIGGER supplyStockOnDelete AFTER DELETE ON supplyAdjustment
    WHEN EXISTS (SELECT 1 FROM supplyItem WHERE id = OLD.supplyItemId)
    BEGIN ${buildStockReplay('OLD.supplyItemId')} END`,
];
