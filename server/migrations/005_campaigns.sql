-- Up Migration
CREATE TABLE keyfolk.campaigns (
  owner_id uuid NOT NULL REFERENCES keyfolk.profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  segment text NOT NULL,
  subject text NOT NULL,
  body text NOT NULL,
  excluded_contact_ids uuid[] NOT NULL,
  status text NOT NULL DEFAULT 'draft',
  recipient_count integer NOT NULL DEFAULT 0,
  sent integer NOT NULL DEFAULT 0,
  failed integer NOT NULL DEFAULT 0,
  skipped integer NOT NULL DEFAULT 0,
  -- The month in which the queued messages were counted. A refund applies to that month only.
  usage_month text,
  -- When the agent confirmed the recipients' consent and sent the campaign.
  queued_at timestamptz,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON keyfolk.campaigns (owner_id) WHERE status = 'sending';
CALL keyfolk.enable_owner_isolation('keyfolk.campaigns');

-- A row holds no name and no address: both are read from the contact when the message is sent.
-- It outlives the contact, so that the unsubscribe link of a delivered message keeps working.
CREATE TABLE keyfolk.campaign_recipients (
  owner_id uuid NOT NULL REFERENCES keyfolk.profiles ON DELETE CASCADE,
  campaign_id uuid NOT NULL,
  position integer NOT NULL,
  contact_id uuid,
  status text NOT NULL DEFAULT 'queued',
  reason text,
  -- The hash of the address used by the latest delivery attempt.
  email_hash text,
  -- When a worker started the latest delivery attempt.
  claimed_at timestamptz,
  unsubscribe_token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  PRIMARY KEY (owner_id, campaign_id, position),
  FOREIGN KEY (owner_id, campaign_id) REFERENCES keyfolk.campaigns ON DELETE CASCADE,
  FOREIGN KEY (owner_id, contact_id) REFERENCES keyfolk.contacts ON DELETE SET NULL (contact_id)
);
CREATE INDEX ON keyfolk.campaign_recipients (contact_id, owner_id) WHERE contact_id IS NOT NULL;
CREATE INDEX ON keyfolk.campaign_recipients (owner_id, campaign_id, position) WHERE status IN ('queued', 'sending');
CREATE INDEX ON keyfolk.campaign_recipients (owner_id, campaign_id, email_hash) WHERE email_hash IS NOT NULL;
CALL keyfolk.enable_owner_isolation('keyfolk.campaign_recipients');

-- Keyed on a hash of the address, so that an unsubscribe holds after the contact is deleted and imported again.
CREATE TABLE keyfolk.unsubscribes (
  owner_id uuid NOT NULL REFERENCES keyfolk.profiles ON DELETE CASCADE,
  email_hash text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (owner_id, email_hash)
);
CALL keyfolk.enable_owner_isolation('keyfolk.unsubscribes');

-- The refused addresses are read again before each message.
CREATE INDEX ON keyfolk.contacts (owner_id) WHERE consent_status = 'refused';
