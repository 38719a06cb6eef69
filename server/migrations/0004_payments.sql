-- Up Migration

CREATE TYPE payment_status AS ENUM (
  'draft', 'submitted', 'pending_approval', 'executed', 'rejected', 'cancelled'
);

CREATE TABLE beneficiaries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  sort_code text,
  account_number text,
  iban text,
  bic text,
  created_at timestamptz NOT NULL,
  CHECK ((sort_code IS NULL) = (account_number IS NULL) AND (sort_code IS NULL) <> (iban IS NULL))
);
CREATE UNIQUE INDEX beneficiaries_details_key
  ON beneficiaries (user_id, name, coalesce(iban, sort_code || account_number));

CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  cash_account_id uuid NOT NULL REFERENCES cash_accounts,
  beneficiary_id uuid REFERENCES beneficiaries ON DELETE SET NULL,
  should_save_beneficiary boolean NOT NULL DEFAULT false,
  -- The beneficiary's details as they were when the draft was created.
  beneficiary_name text NOT NULL,
  sort_code text,
  account_number text,
  iban text,
  bic text,
  -- Equal for payments to the same account. A UK IBAN ends in its sort code and account number.
  destination_account text NOT NULL GENERATED ALWAYS AS (
    CASE WHEN iban LIKE 'GB%' THEN right(iban, 14) ELSE coalesce(iban, sort_code || account_number) END
  ) STORED,
  amount finite_numeric NOT NULL CHECK (amount > 0),
  currency currency_code NOT NULL,
  -- The amount in the cash account's currency.
  debit_amount finite_numeric NOT NULL CHECK (debit_amount > 0),
  is_debit_indicative boolean NOT NULL DEFAULT false,
  reference text NOT NULL CHECK (length(reference) BETWEEN 1 AND 18),
  execution_date date NOT NULL,
  status payment_status NOT NULL,
  -- An open payment holds its debit amount out of the account's available cash.
  is_open boolean NOT NULL GENERATED ALWAYS AS (status IN ('submitted', 'pending_approval')) STORED,
  reject_reason text,
  created_at timestamptz NOT NULL,
  -- A page cursor carries this value, with millisecond precision.
  submitted_at timestamptz(3),
  booked_at timestamptz,
  CHECK ((sort_code IS NULL) = (account_number IS NULL) AND (sort_code IS NULL) <> (iban IS NULL)),
  CHECK ((status = 'draft') = (submitted_at IS NULL)),
  CHECK ((status = 'executed') = (booked_at IS NOT NULL)),
  CHECK ((status = 'rejected') = (reject_reason IS NOT NULL))
);
CREATE INDEX payments_booked_at_idx ON payments (cash_account_id, booked_at) WHERE status = 'executed';
CREATE INDEX payments_open_idx ON payments (cash_account_id) WHERE is_open;
CREATE INDEX payments_list_idx ON payments (user_id, is_open, execution_date, submitted_at, id)
  WHERE status <> 'draft';
CREATE INDEX payments_queue_idx ON payments (status, execution_date, submitted_at, id);
CREATE INDEX payments_destination_idx ON payments (user_id, destination_account, submitted_at);
CREATE INDEX payments_beneficiary_id_idx ON payments (beneficiary_id);

CREATE TABLE payment_events (
  payment_id uuid NOT NULL REFERENCES payments,
  -- The status that the payment entered. Transitions only move forward in the enum's order.
  status payment_status NOT NULL,
  occurred_at timestamptz NOT NULL,
  actor_type actor_type NOT NULL,
  staff_name text,
  PRIMARY KEY (payment_id, status),
  CHECK ((actor_type = 'staff') = (staff_name IS NOT NULL))
);

-- The ledger balance is the imported balance less the executed payments that it does not include yet.
CREATE VIEW cash_account_balances AS
SELECT
  account.id,
  account.portfolio_id,
  account.currency,
  account.iban_or_account,
  account.closed_date,
  account.business_date,
  account.extracted_at,
  account.reserved_amount,
  account.imported_balance - (
    SELECT coalesce(sum(payment.debit_amount), 0)
    FROM payments AS payment
    WHERE payment.cash_account_id = account.id
      AND payment.status = 'executed'
      AND payment.booked_at > account.extracted_at
  ) AS ledger_balance
FROM cash_accounts AS account;

CREATE TABLE payment_notices (
  version integer PRIMARY KEY CHECK (version > 0),
  title text NOT NULL,
  highlights jsonb NOT NULL
);

INSERT INTO payment_notices (version, title, highlights)
VALUES (
  1,
  'Payments have been updated',
  '[
    {"icon": "balance", "title": "Live available cash", "description": "See your balance as you set up a payment"},
    {"icon": "people", "title": "Saved beneficiaries", "description": "Pay again without retyping"},
    {"icon": "calendar", "title": "Schedule ahead", "description": "Choose a date up to 90 days away"}
  ]'
);
