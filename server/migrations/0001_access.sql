-- Up Migration

CREATE DOMAIN currency_code AS text COLLATE "C" CHECK (VALUE ~ '^[A-Z]{3}$');

-- NaN sorts above every number, so the upper bound excludes it along with Infinity.
CREATE DOMAIN finite_numeric AS numeric CHECK (VALUE > -1e18 AND VALUE < 1e18);

CREATE TYPE user_status AS ENUM ('active', 'locked', 'tempCredential');
CREATE TYPE credential_kind AS ENUM ('password', 'pin');
CREATE TYPE session_state AS ENUM (
  'pin_setup_required', 'pin_required', 'password_change_required', 'pin_change_required', 'active'
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  external_id text NOT NULL,
  client_number text NOT NULL UNIQUE,
  full_name text NOT NULL,
  registered_email text NOT NULL,
  date_of_birth date NOT NULL,
  status user_status NOT NULL,
  -- A hash is null before the credential is first set, and after a temporary credential has voided it.
  password_hash text,
  pin_hash text,
  is_pin_voided boolean NOT NULL DEFAULT false,
  failed_password_count integer NOT NULL DEFAULT 0 CHECK (failed_password_count >= 0),
  failed_pin_count integer NOT NULL DEFAULT 0 CHECK (failed_pin_count >= 0),
  suspended_at timestamptz,
  reporting_currency currency_code NOT NULL DEFAULT 'GBP',
  payment_notice_seen_version integer NOT NULL DEFAULT 0,
  last_sign_in_at timestamptz,
  created_at timestamptz NOT NULL,
  CONSTRAINT users_lockout_check
    CHECK ((status = 'locked') = (failed_password_count >= 5 OR failed_pin_count >= 5)),
  CONSTRAINT users_voided_pin_check CHECK (pin_hash IS NULL OR NOT is_pin_voided)
);
CREATE UNIQUE INDEX users_external_id_key ON users (lower(external_id));

-- Lets an unknown user ID lock like a known one. The ID is hashed because it can be a misplaced password.
CREATE TABLE unknown_user_attempts (
  external_id_hash bytea PRIMARY KEY,
  failed_count integer NOT NULL,
  last_attempt_at timestamptz NOT NULL
);

-- rate-limiter-flexible requires these columns in this order. expire is in milliseconds since 1970.
CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  token_hash bytea NOT NULL UNIQUE,
  state session_state NOT NULL,
  issued_at timestamptz NOT NULL,
  last_active_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  previous_sign_in_at timestamptz
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);

CREATE TABLE credential_reset_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  kind credential_kind NOT NULL,
  is_invitation boolean NOT NULL DEFAULT false,
  requested_at timestamptz NOT NULL,
  -- The mail job sets temp_hash and expires_at when it generates the secret.
  temp_hash text,
  expires_at timestamptz,
  -- Until this time one worker is sending the mail, and no other may.
  lease_expires_at timestamptz,
  sent_at timestamptz,
  failed_count integer NOT NULL DEFAULT 0,
  used_at timestamptz,
  voided_at timestamptz,
  is_mail_pending boolean NOT NULL
    GENERATED ALWAYS AS (sent_at IS NULL AND used_at IS NULL AND voided_at IS NULL) STORED
);
CREATE INDEX credential_reset_requests_user_id_idx ON credential_reset_requests (user_id, requested_at);
CREATE UNIQUE INDEX credential_reset_requests_issued_key ON credential_reset_requests (user_id, kind)
  WHERE temp_hash IS NOT NULL AND used_at IS NULL AND voided_at IS NULL;

CREATE TABLE staff_tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  roles text[] NOT NULL CHECK (roles <@ ARRAY['support', 'importer', 'publisher', 'approver']),
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  revoked_at timestamptz
);

CREATE TYPE actor_type AS ENUM ('client', 'staff', 'system');

CREATE TABLE audit_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  occurred_at timestamptz(3) NOT NULL,
  action text NOT NULL,
  actor_type actor_type NOT NULL,
  staff_name text,
  user_id uuid REFERENCES users,
  details jsonb NOT NULL,
  CHECK ((actor_type = 'staff') = (staff_name IS NOT NULL))
);
CREATE INDEX audit_events_occurred_at_idx ON audit_events (occurred_at, id);
CREATE INDEX audit_events_user_id_idx ON audit_events (user_id, occurred_at, id);
CREATE INDEX audit_events_action_idx ON audit_events (action text_pattern_ops);
CREATE INDEX audit_events_staff_name_idx ON audit_events (lower(staff_name), occurred_at, id)
  WHERE staff_name IS NOT NULL;

CREATE FUNCTION reject_audit_event_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'audit_events is append-only: % is not allowed', TG_OP;
END
$$;

CREATE TRIGGER audit_events_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
  FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_event_change();
