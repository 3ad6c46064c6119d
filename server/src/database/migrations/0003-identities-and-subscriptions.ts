export const identitiesAndSubscriptionsMigration = `
  CREATE TABLE identities (
    provider text NOT NULL,
    subject text NOT NULL,
    stylist_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    refresh_token text,
    PRIMARY KEY (provider, subject)
  );
  CREATE INDEX identities_by_stylist ON identities (stylist_id);

  CREATE TABLE used_id_tokens (
    token_hash text PRIMARY KEY,
    expires_at timestamptz NOT NULL
  );

  -- purchase_id is Apple's originalTransactionId or Google's purchase token.
  CREATE TABLE subscriptions (
    store text NOT NULL,
    purchase_id text NOT NULL,
    stylist_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    entitled_until timestamptz,
    recheck_at timestamptz,
    PRIMARY KEY (store, purchase_id)
  );
  CREATE INDEX subscriptions_by_stylist ON subscriptions (stylist_id);
  CREATE INDEX subscriptions_by_recheck ON subscriptions (recheck_at);

  -- A row exists until the deleted account's media is removed and its Apple tokens are revoked.
  CREATE TABLE pending_account_deletions (
    stylist_id uuid PRIMARY KEY,
    refresh_tokens text[] NOT NULL,
    created_at timestamptz NOT NULL
  );

  ALTER TABLE sessions ADD COLUMN account_deleted_at timestamptz;
  ALTER TABLE media ADD COLUMN unreferenced_since timestamptz;
`;
