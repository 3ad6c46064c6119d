export const emailDeliveryMigration = `
  ALTER TABLE sign_in_codes ADD COLUMN address_hash text;
  CREATE INDEX sign_in_codes_by_address ON sign_in_codes (address_hash);

  -- A row exists until the stylist's email about the booking request is sent or obsolete.
  CREATE TABLE pending_request_emails (
    stylist_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    request_id uuid NOT NULL,
    retry_at timestamptz NOT NULL,
    PRIMARY KEY (stylist_id, request_id)
  );
`;
