export const syncCommitsMigration = `
  -- One row per write to an account. It covers the versions after the previous row's last_version.
  CREATE TABLE sync_commits (
    stylist_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    last_version bigint NOT NULL,
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    PRIMARY KEY (stylist_id, last_version)
  );
  INSERT INTO sync_commits (stylist_id, last_version) SELECT stylist_id, sync_version FROM accounts;
`;
