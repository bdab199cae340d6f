-- Up Migration
-- References include owner_id, so a row cannot point to another owner's row. They are deferred
-- because a batch writes each table once, in a fixed order.
-- Each sync index is partial so that the planner never chooses it for a lookup by id.

CREATE TABLE keyfolk.contacts (
  owner_id uuid NOT NULL REFERENCES keyfolk.profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  phone_e164 text,
  email text,
  segment text NOT NULL,
  cadence_days integer,
  last_touch_at timestamptz,
  last_touch_date date,
  next_due_at date NOT NULL,
  notes text NOT NULL,
  source text NOT NULL,
  referrer_contact_id uuid,
  greeting_name text,
  birthday text,
  reminders_paused boolean NOT NULL,
  consent_status text NOT NULL,
  consent_at timestamptz,
  created_at timestamptz NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (owner_id, id),
  FOREIGN KEY (owner_id, referrer_contact_id) REFERENCES keyfolk.contacts INITIALLY DEFERRED
);
CREATE INDEX ON keyfolk.contacts (owner_id, version, id) WHERE version IS NOT NULL;
CREATE INDEX ON keyfolk.contacts (referrer_contact_id, owner_id) WHERE referrer_contact_id IS NOT NULL;
CALL keyfolk.enable_owner_isolation('keyfolk.contacts');

CREATE TABLE keyfolk.touches (
  owner_id uuid NOT NULL REFERENCES keyfolk.profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  contact_id uuid NOT NULL,
  channel text NOT NULL,
  note text NOT NULL,
  at timestamptz NOT NULL,
  local_date date NOT NULL,
  task_kind text,
  version bigint NOT NULL,
  PRIMARY KEY (owner_id, id),
  FOREIGN KEY (owner_id, contact_id) REFERENCES keyfolk.contacts INITIALLY DEFERRED
);
CREATE INDEX ON keyfolk.touches (owner_id, version, id) WHERE version IS NOT NULL;
CREATE INDEX ON keyfolk.touches (contact_id, owner_id) WHERE contact_id IS NOT NULL;
CALL keyfolk.enable_owner_isolation('keyfolk.touches');

CREATE TABLE keyfolk.properties (
  owner_id uuid NOT NULL REFERENCES keyfolk.profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  seller_id uuid,
  title text NOT NULL,
  city text NOT NULL,
  type text NOT NULL,
  rooms integer NOT NULL,
  price integer NOT NULL,
  stage text NOT NULL,
  next_follow_up_at date,
  stage_changed_at timestamptz NOT NULL,
  stage_history jsonb NOT NULL,
  sold_at date,
  commission_amount integer,
  version bigint NOT NULL,
  PRIMARY KEY (owner_id, id),
  FOREIGN KEY (owner_id, seller_id) REFERENCES keyfolk.contacts INITIALLY DEFERRED
);
CREATE INDEX ON keyfolk.properties (owner_id, version, id) WHERE version IS NOT NULL;
CREATE INDEX ON keyfolk.properties (seller_id, owner_id) WHERE seller_id IS NOT NULL;
CALL keyfolk.enable_owner_isolation('keyfolk.properties');

CREATE TABLE keyfolk.sequences (
  owner_id uuid NOT NULL REFERENCES keyfolk.profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  kind text NOT NULL,
  contact_id uuid,
  property_id uuid,
  start_at date NOT NULL,
  status text NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (owner_id, id),
  FOREIGN KEY (owner_id, contact_id) REFERENCES keyfolk.contacts INITIALLY DEFERRED,
  FOREIGN KEY (owner_id, property_id) REFERENCES keyfolk.properties INITIALLY DEFERRED
);
CREATE INDEX ON keyfolk.sequences (owner_id, version, id) WHERE version IS NOT NULL;
CREATE INDEX ON keyfolk.sequences (contact_id, owner_id) WHERE contact_id IS NOT NULL;
CREATE INDEX ON keyfolk.sequences (property_id, owner_id) WHERE property_id IS NOT NULL;
CALL keyfolk.enable_owner_isolation('keyfolk.sequences');

CREATE TABLE keyfolk.leads (
  owner_id uuid NOT NULL REFERENCES keyfolk.profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  contact_id uuid NOT NULL,
  listing_text text NOT NULL,
  listed_price integer NOT NULL,
  sequence_id uuid NOT NULL,
  close_reason text,
  converted_at date,
  property_id uuid,
  version bigint NOT NULL,
  PRIMARY KEY (owner_id, id),
  FOREIGN KEY (owner_id, contact_id) REFERENCES keyfolk.contacts INITIALLY DEFERRED,
  FOREIGN KEY (owner_id, sequence_id) REFERENCES keyfolk.sequences INITIALLY DEFERRED,
  FOREIGN KEY (owner_id, property_id) REFERENCES keyfolk.properties INITIALLY DEFERRED
);
CREATE INDEX ON keyfolk.leads (owner_id, version, id) WHERE version IS NOT NULL;
CREATE INDEX ON keyfolk.leads (contact_id, owner_id) WHERE contact_id IS NOT NULL;
CREATE INDEX ON keyfolk.leads (sequence_id, owner_id) WHERE sequence_id IS NOT NULL;
CREATE INDEX ON keyfolk.leads (property_id, owner_id) WHERE property_id IS NOT NULL;
CALL keyfolk.enable_owner_isolation('keyfolk.leads');

CREATE TABLE keyfolk.tasks (
  owner_id uuid NOT NULL REFERENCES keyfolk.profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  kind text NOT NULL,
  contact_id uuid,
  sequence_id uuid,
  property_id uuid,
  title text NOT NULL,
  title_params jsonb NOT NULL,
  scheduled_at date NOT NULL,
  due_at date NOT NULL,
  status text NOT NULL,
  completed_at date,
  version bigint NOT NULL,
  PRIMARY KEY (owner_id, id),
  FOREIGN KEY (owner_id, contact_id) REFERENCES keyfolk.contacts INITIALLY DEFERRED,
  FOREIGN KEY (owner_id, sequence_id) REFERENCES keyfolk.sequences INITIALLY DEFERRED,
  FOREIGN KEY (owner_id, property_id) REFERENCES keyfolk.properties INITIALLY DEFERRED
);
CREATE INDEX ON keyfolk.tasks (owner_id, version, id) WHERE version IS NOT NULL;
CREATE INDEX ON keyfolk.tasks (contact_id, owner_id) WHERE contact_id IS NOT NULL;
CREATE INDEX ON keyfolk.tasks (sequence_id, owner_id) WHERE sequence_id IS NOT NULL;
CREATE INDEX ON keyfolk.tasks (property_id, owner_id) WHERE property_id IS NOT NULL;
CALL keyfolk.enable_owner_isolation('keyfolk.tasks');

CREATE TABLE keyfolk.buyers (
  owner_id uuid NOT NULL REFERENCES keyfolk.profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  contact_id uuid NOT NULL,
  budget_min integer,
  budget_max integer,
  city text,
  type text,
  rooms_min integer,
  financing text,
  urgency text,
  score integer NOT NULL,
  archived_at timestamptz,
  created_at timestamptz NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (owner_id, id),
  FOREIGN KEY (owner_id, contact_id) REFERENCES keyfolk.contacts INITIALLY DEFERRED
);
CREATE INDEX ON keyfolk.buyers (owner_id, version, id) WHERE version IS NOT NULL;
CREATE INDEX ON keyfolk.buyers (contact_id, owner_id) WHERE contact_id IS NOT NULL;
CALL keyfolk.enable_owner_isolation('keyfolk.buyers');

CREATE TABLE keyfolk.matches (
  owner_id uuid NOT NULL REFERENCES keyfolk.profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  buyer_id uuid NOT NULL,
  property_id uuid NOT NULL,
  score integer NOT NULL,
  dismissed boolean NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (owner_id, id),
  FOREIGN KEY (owner_id, buyer_id) REFERENCES keyfolk.buyers INITIALLY DEFERRED,
  FOREIGN KEY (owner_id, property_id) REFERENCES keyfolk.properties INITIALLY DEFERRED
);
CREATE INDEX ON keyfolk.matches (owner_id, version, id) WHERE version IS NOT NULL;
CREATE INDEX ON keyfolk.matches (buyer_id, owner_id) WHERE buyer_id IS NOT NULL;
CREATE INDEX ON keyfolk.matches (property_id, owner_id) WHERE property_id IS NOT NULL;
CALL keyfolk.enable_owner_isolation('keyfolk.matches');

CREATE TABLE keyfolk.deletions (
  owner_id uuid NOT NULL REFERENCES keyfolk.profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  collection text NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (owner_id, id, collection)
);
CREATE INDEX ON keyfolk.deletions (owner_id, version, id) WHERE version IS NOT NULL;
CALL keyfolk.enable_owner_isolation('keyfolk.deletions');

CREATE TABLE keyfolk.applied_mutations (
  owner_id uuid NOT NULL REFERENCES keyfolk.profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  PRIMARY KEY (owner_id, id)
);
CALL keyfolk.enable_owner_isolation('keyfolk.applied_mutations');
