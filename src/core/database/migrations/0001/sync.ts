export const syncStatements = [
  `CREATE TABLE stylist (
    id TEXT PRIMARY KEY, businessName TEXT NOT NULL, handle TEXT NOT NULL, themeId INTEGER NOT NULL,
    logoUrl TEXT, bio TEXT NOT NULL, location TEXT NOT NULL, currency TEXT NOT NULL,
    timeZone TEXT NOT NULL, country TEXT NOT NULL, uses24HourClock INTEGER NOT NULL,
    weekStartsOn INTEGER NOT NULL, workingHours TEXT NOT NULL, minimumNoticeHours INTEGER NOT NULL,
    smsTemplate TEXT NOT NULL, birthdayReminderHour INTEGER NOT NULL, plan TEXT NOT NULL,
    proUntil TEXT, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL
  )`,
  // An op with an errorCode has failed and is not sent.
  `CREATE TABLE syncOp (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL, entity TEXT NOT NULL,
    entityId TEXT NOT NULL, op TEXT NOT NULL, payload TEXT NOT NULL, createdAt TEXT NOT NULL,
    isCreate INTEGER NOT NULL, attempts INTEGER NOT NULL DEFAULT 0, errorCode TEXT, errorMessage TEXT
  )`,
  'CREATE INDEX syncOpByRecord ON syncOp (entityId)',
  'CREATE INDEX failedSyncOpByRecord ON syncOp (entityId) WHERE errorCode IS NOT NULL',
  'CREATE TABLE tombstone (entity TEXT, id TEXT, PRIMARY KEY (entity, id)) WITHOUT ROWID',
  'CREATE TABLE pendingReload (entity TEXT, id TEXT, PRIMARY KEY (entity, id)) WITHOUT ROWID',
  'CREATE TABLE localValue (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID',
];
