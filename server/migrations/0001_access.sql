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
  password_hash text,
  pin_hash text,
  failed_password_count integer NOT NULL DEFAULT 0 CHECK (failed_password_count >= 0),
  failed_pin_count integer NOT NULL DEFAULT 0 CHECK (failed_pin_count >= 0),
  suspended_at timestamptz,
  reporting_currency currency_code NOT NULL DEFAULT 'GBP',
  payment_notice_seen_version integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX users_external_id_key ON users (lower(external_id));

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  token_hash bytea NOT NULL UNIQUE,
  state session_state NOT NULL,
  issued_at timestamptz NOT NULL,
  last_active_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);

CREATE TABLE credential_reset_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  kind credential_kind NOT NULL,
  temp_hash text,
  requested_at timestamptz NOT NULL,
  expires_at timestamptz,
  used_at timestamptz
);
CREATE INDEX credential_reset_requests_user_id_idx ON credential_reset_requests (user_id, requested_at);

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
  occurred_at timestamptz NOT NULL,
  action text NOT NULL,
  actor_type actor_type NOT NULL,
  staff_name text,
  user_id uuid REFERENCES users,
  details jsonb NOT NULL,
  CHECK ((actor_type = 'staff') = (staff_name IS NOT NULL))
);
CREATE INDEX audit_events_user_id_idx ON audit_events (user_id, id);

CREATE FUNCTION reject_audit_event_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'audit_events is append-only: % is not allowed', TG_OP;
END
$$;

CREATE TRIGGER audit_events_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
  FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_event_change();
