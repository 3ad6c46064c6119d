export const portfolioStatements = [
  `CREATE TABLE post (
    id TEXT PRIMARY KEY, beforePhotoId TEXT, beforeUrl TEXT, afterPhotoId TEXT, afterUrl TEXT,
    caption TEXT NOT NULL, tags TEXT NOT NULL, clientId TEXT, serviceId TEXT,
    isPublic INTEGER NOT NULL, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL
  )`,
  'CREATE INDEX postByCreatedAt ON post (createdAt)',
  'CREATE INDEX postByClient ON post (clientId, createdAt)',
];
