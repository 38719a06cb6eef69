-- Up Migration

CREATE TYPE import_status AS ENUM ('applied', 'dry_run', 'rejected');

CREATE TABLE imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number integer NOT NULL UNIQUE,
  status import_status NOT NULL,
  business_date date NOT NULL,
  extracted_at timestamptz NOT NULL,
  finished_at timestamptz NOT NULL,
  staff_name text NOT NULL,
  is_forced boolean NOT NULL,
  details json NOT NULL
);

-- Each is an imports.sequence_number. They tell whether a transaction arrived after the positions did.
ALTER TABLE portfolios ADD COLUMN positions_import_number integer NOT NULL DEFAULT 0;
ALTER TABLE transactions ADD COLUMN first_import_number integer NOT NULL DEFAULT 0;

-- Finds 004217 for a file in which a spreadsheet has shortened it to 4217.
CREATE INDEX transactions_unpadded_id_idx ON transactions (ltrim(external_id, '0')) WHERE external_id LIKE '0%';

CREATE TYPE local_value AS (currency text, rate_date date, amount numeric);

ALTER TABLE valuation_snapshots
  -- A derived snapshot's value before conversion, from which a corrected rate revalues it.
  ADD COLUMN local_values local_value[],
  -- The net flows as the last snapshots file gave them.
  ADD COLUMN supplied_flows_base finite_numeric,
  -- The sum of the loaded deposits and withdrawals that count in this snapshot.
  ADD COLUMN transaction_flows_base finite_numeric NOT NULL DEFAULT 0;

CREATE INDEX valuation_snapshots_derived_date_idx ON valuation_snapshots (date) WHERE is_derived;
CREATE INDEX valuation_snapshots_transaction_flows_idx ON valuation_snapshots (portfolio_id, date)
  WHERE transaction_flows_base <> 0;

-- Limits amount to the range between two bounds, which can be in either order.
CREATE FUNCTION clamp_amount(amount numeric, first_bound numeric, second_bound numeric)
RETURNS numeric
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT least(greatest(amount, least(first_bound, second_bound)), greatest(first_bound, second_bound))
$$;
