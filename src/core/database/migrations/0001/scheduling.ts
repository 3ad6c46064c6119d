export const schedulingStatements = [
  `CREATE TABLE appointment (
    id TEXT PRIMARY KEY, clientId TEXT NOT NULL, service TEXT NOT NULL, serviceId TEXT,
    start TEXT NOT NULL, durationMin INTEGER NOT NULL, processingOffsetMin INTEGER,
    processingDurationMin INTEGER, note TEXT NOT NULL, status TEXT NOT NULL, confirmationSentAt TEXT,
    confirmedStart TEXT, bookingRequestId TEXT, seriesId TEXT,
    createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL
  )`,
  'CREATE INDEX appointmentByStart ON appointment (start)',
  'CREATE INDEX appointmentByClient ON appointment (clientId, start)',
  'CREATE INDEX appointmentByRequest ON appointment (bookingRequestId) WHERE bookingRequestId IS NOT NULL',
  `CREATE TABLE service (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, durationMin INTEGER NOT NULL, processingOffsetMin INTEGER,
    processingDurationMin INTEGER, priceCents INTEGER, rebookIntervalWeeks INTEGER,
    isPublic INTEGER NOT NULL, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL
  )`,
  `CREATE TABLE timeOff (
    id TEXT PRIMARY KEY, title TEXT NOT NULL, start TEXT NOT NULL, "end" TEXT NOT NULL,
    createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL
  )`,
  'CREATE INDEX timeOffByEnd ON timeOff ("end")',
  // isKnown stays on the device, and is set once the request has been considered for a notification.
  `CREATE TABLE bookingRequest (
    id TEXT PRIMARY KEY, stylistHandle TEXT NOT NULL, name TEXT NOT NULL, phone TEXT NOT NULL,
    preferredStart TEXT NOT NULL, service TEXT NOT NULL, serviceId TEXT, postId TEXT,
    message TEXT NOT NULL, status TEXT NOT NULL, clientId TEXT,
    createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL, isKnown INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX bookingRequestByStatus ON bookingRequest (status, createdAt)',
  'CREATE INDEX bookingRequestByCreatedAt ON bookingRequest (createdAt)',
  'CREATE INDEX bookingRequestByPost ON bookingRequest (postId, status, id)',
  'CREATE INDEX bookingRequestByClient ON bookingRequest (clientId) WHERE clientId IS NOT NULL',
  'CREATE INDEX unknownBookingRequest ON bookingRequest (isKnown) WHERE NOT isKnown',
];
