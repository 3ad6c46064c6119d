export const identitiesAndSubscriptionsMigration = `
  CREATE TABLE identities (
    provider text NOT NULL,
    subject text NOT NULL,
    stylist_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    refresh_token text,
    PRIMARY KEY (provider, subject)
  );
`;
