export const accountsAndRecordsMigration = `
  CREATE TABLE accounts (
    stylist_id uuid PRIMARY KEY,
    email text UNIQUE,
    sync_version bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL
  );

  -- Holds current and former handles. The current one is in the stylist record.
  CREATE TABLE handles (
    handle text PRIMARY KEY,
    stylist_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE
  );
  CREATE INDEX handles_by_stylist ON handles (stylist_id);

  CREATE TABLE sign_in_codes (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email text NOT NULL,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    is_used boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX sign_in_codes_by_email ON sign_in_codes (email, id);

  -- A null stylist_id marks a session of a deleted account.
  CREATE TABLE sessions (
    token_hash text PRIMARY KEY,
    stylist_id uuid REFERENCES accounts ON DELETE SET NULL,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX sessions_by_stylist ON sessions (stylist_id);

  -- No foreign key: every write holds the account's row lock, and a per-row check slows large pushes.
  CREATE TABLE records (
    stylist_id uuid NOT NULL,
    entity text COLLATE "C" NOT NULL,
    id uuid NOT NULL,
    payload jsonb NOT NULL,
    field_timestamps jsonb NOT NULL,
    updated_at text NOT NULL,
    sync_version bigint NOT NULL,
    deleted boolean NOT NULL,
    PRIMARY KEY (stylist_id, entity, id)
  );
  CREATE INDEX records_by_version ON records (stylist_id, sync_version);

  CREATE TABLE media (
    stylist_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    size_bytes integer NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (stylist_id, id)
  );
`;
