-- Up Migration
-- The key omits owner_id, because a store transaction applies once across all accounts.
CREATE TABLE keyfolk.receipts (
  transaction_id text PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES keyfolk.profiles ON DELETE CASCADE,
  plan_id text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON keyfolk.receipts (owner_id);
CALL keyfolk.enable_owner_isolation('keyfolk.receipts');
