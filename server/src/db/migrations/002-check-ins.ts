export const checkInsSql = `
  CREATE TABLE check_ins (
    id uuid PRIMARY KEY,
    install_id uuid REFERENCES installs ON DELETE SET NULL,
    state text NOT NULL CHECK (state IN ('active', 'confirmed', 'expired', 'alerted', 'cancelled')),
    traveller_name text NOT NULL,
    nationality text,
    note text,
    position jsonb,
    battery jsonb,
    started_at timestamptz NOT NULL,
    deadline timestamptz NOT NULL,
    extension_ids uuid[] NOT NULL DEFAULT '{}',
    was_alert_attempted boolean NOT NULL DEFAULT false,
    duress_at timestamptz,
    erase_at timestamptz,
    delete_at timestamptz
  );
  CREATE INDEX ON check_ins (deadline) WHERE state = 'active';
  CREATE INDEX ON check_ins (install_id);
  CREATE INDEX ON check_ins (erase_at) WHERE erase_at IS NOT NULL;
  CREATE INDEX ON check_ins (delete_at) WHERE delete_at IS NOT NULL;

  CREATE TABLE recipients (
    id uuid PRIMARY KEY,
    check_in_id uuid NOT NULL REFERENCES check_ins ON DELETE CASCADE ON UPDATE CASCADE,
    sort_index integer NOT NULL,
    name text NOT NULL,
    phone_e164 text NOT NULL,
    phone_hash bytea NOT NULL,
    lang text NOT NULL,
    page_token_hash bytea NOT NULL UNIQUE,
    is_hidden boolean NOT NULL DEFAULT false
  );
  CREATE INDEX ON recipients (check_in_id);
  CREATE INDEX ON recipients (phone_hash);

  CREATE TABLE deliveries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    recipient_id uuid NOT NULL REFERENCES recipients ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('alert', 'duress', 'all-clear')),
    status text NOT NULL DEFAULT 'pending'
      CHECK (status IN ('pending', 'sent', 'delivered', 'failed', 'cancelled')),
    attempt_count integer NOT NULL DEFAULT 0,
    failure_count integer NOT NULL DEFAULT 0,
    last_failed_attempt integer NOT NULL DEFAULT 0,
    due_at timestamptz NOT NULL,
    next_attempt_at timestamptz NOT NULL,
    retry_until timestamptz,
    lease_expires_at timestamptz,
    UNIQUE (recipient_id, kind)
  );
  CREATE INDEX ON deliveries (next_attempt_at) WHERE status = 'pending';
  CREATE INDEX ON deliveries (due_at) WHERE status = 'failed';

  CREATE TABLE check_in_pins (
    install_id uuid PRIMARY KEY REFERENCES installs ON DELETE CASCADE,
    salt bytea NOT NULL,
    pin_hash bytea NOT NULL,
    duress_pin_hash bytea,
    attempt_count integer NOT NULL DEFAULT 0,
    locked_until timestamptz
  );

  CREATE TABLE opt_outs (
    phone_hash bytea PRIMARY KEY
  );

  CREATE TABLE quota_entries (
    subject_hash bytea NOT NULL,
    item_hash bytea NOT NULL,
    check_in_id uuid,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (subject_hash, item_hash)
  );
  CREATE INDEX ON quota_entries (check_in_id) WHERE check_in_id IS NOT NULL;
  CREATE INDEX ON quota_entries (expires_at);

  CREATE TABLE sms_usage (
    hour timestamptz PRIMARY KEY,
    message_count integer NOT NULL
  );

  CREATE TABLE location_shares (
    token_hash bytea PRIMARY KEY,
    install_id uuid NOT NULL REFERENCES installs ON DELETE CASCADE,
    traveller_name text,
    lang text,
    position jsonb,
    battery jsonb,
    ends_at timestamptz NOT NULL,
    is_ended boolean NOT NULL DEFAULT false
  );
  CREATE INDEX ON location_shares (install_id);
  CREATE INDEX ON location_shares (is_ended, ends_at);
`;
