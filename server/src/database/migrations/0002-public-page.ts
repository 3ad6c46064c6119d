export const publicPageMigration = `
  CREATE INDEX appointments_by_start ON records (stylist_id, (payload ->> 'start'))
    WHERE entity = 'appointment';
  CREATE INDEX appointments_by_booking_request ON records (stylist_id, (payload ->> 'bookingRequestId'))
    WHERE entity = 'appointment' AND payload ->> 'bookingRequestId' IS NOT NULL;

  -- One row per recent booking request, for the rate limit.
  CREATE TABLE booking_submissions (
    stylist_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    address_hash text NOT NULL,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX booking_submissions_by_address ON booking_submissions (stylist_id, address_hash);
  CREATE INDEX booking_submissions_by_age ON booking_submissions (created_at);

  -- page_id is a post's id, or stylist_id for the portfolio page.
  CREATE TABLE view_counts (
    stylist_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    page_id uuid NOT NULL,
    view_count bigint NOT NULL,
    PRIMARY KEY (stylist_id, page_id)
  );
`;
