export const publicPageMigration = `
  CREATE INDEX appointments_by_start ON records (stylist_id, (payload ->> 'start'))
    WHERE entity = 'appointment';
`;
