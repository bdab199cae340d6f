-- Up Migration
CREATE SCHEMA keyfolk;
GRANT USAGE ON SCHEMA keyfolk TO pg_database_owner;

-- Owner transactions run as pg_database_owner. That role owns no table, so these policies bind it
-- even when the login is a superuser.
CREATE PROCEDURE keyfolk.enable_owner_isolation(target_table regclass, owner_column name DEFAULT 'owner_id')
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY', target_table);
  EXECUTE format(
    $policy$CREATE POLICY owner_isolation ON %s
      USING (%I = (SELECT nullif(current_setting('app.owner_id', true), '')::uuid))$policy$,
    target_table, owner_column);
  EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %s TO pg_database_owner', target_table);
END
$$;

CREATE TABLE keyfolk.profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  issuer text NOT NULL,
  subject text NOT NULL,
  email text,
  display_name text NOT NULL,
  trial_ends_at timestamptz,
  pro_until timestamptz,
  unlimited_until timestamptz,
  referral_code text NOT NULL UNIQUE,
  referred_by uuid REFERENCES keyfolk.profiles ON DELETE SET NULL,
  yearly_target integer NOT NULL DEFAULT 60000,
  avg_commission integer NOT NULL DEFAULT 5000,
  mandate_to_sale_rate integer NOT NULL DEFAULT 5000,
  contact_to_mandate_rate integer NOT NULL DEFAULT 1000,
  usage_month text NOT NULL DEFAULT '1970-01',
  ai_uses_month integer NOT NULL DEFAULT 0 CHECK (ai_uses_month >= 0),
  emails_month integer NOT NULL DEFAULT 0 CHECK (emails_month >= 0),
  push_token text,
  time_zone text NOT NULL,
  locale text NOT NULL,
  country_code text NOT NULL,
  email_signature text,
  onboarded_at timestamptz,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  sync_version bigint NOT NULL DEFAULT 0,
  sync_epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  UNIQUE (issuer, subject)
);
CREATE INDEX ON keyfolk.profiles (referred_by) WHERE referred_by IS NOT NULL;
CALL keyfolk.enable_owner_isolation('keyfolk.profiles', 'id');

CREATE TABLE keyfolk.sessions (
  token_hash bytea PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES keyfolk.profiles ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON keyfolk.sessions (owner_id);
CALL keyfolk.enable_owner_isolation('keyfolk.sessions');

-- The inviter owns the row.
CREATE TABLE keyfolk.referrals (
  owner_id uuid NOT NULL REFERENCES keyfolk.profiles ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  invitee_id uuid UNIQUE REFERENCES keyfolk.profiles ON DELETE SET NULL CHECK (invitee_id <> owner_id),
  created_at timestamptz NOT NULL,
  converted_at timestamptz,
  reward_applied boolean NOT NULL DEFAULT false,
  PRIMARY KEY (owner_id, id)
);
CALL keyfolk.enable_owner_isolation('keyfolk.referrals');
