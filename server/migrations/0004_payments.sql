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
  created_at timestamptz NOT NULL
);
CREATE INDEX beneficiaries_user_id_idx ON beneficiaries (user_id);

CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  cash_account_id uuid NOT NULL REFERENCES cash_accounts,
  beneficiary_id uuid REFERENCES beneficiaries ON DELETE SET NULL,
  beneficiary_name text NOT NULL,
  sort_code text,
  account_number text,
  iban text,
  bic text,
  amount finite_numeric NOT NULL CHECK (amount > 0),
  currency currency_code NOT NULL,
  -- The amount in the cash account's currency.
  debit_amount finite_numeric NOT NULL CHECK (debit_amount > 0),
  reference text NOT NULL CHECK (length(reference) BETWEEN 1 AND 18),
  execution_date date NOT NULL,
  status payment_status NOT NULL,
  reject_reason text,
  created_at timestamptz NOT NULL,
  submitted_at timestamptz,
  booked_at timestamptz,
  CHECK ((status = 'executed') = (booked_at IS NOT NULL))
);
CREATE INDEX payments_booked_at_idx ON payments (cash_account_id, booked_at) WHERE status = 'executed';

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
