-- Up Migration

CREATE TYPE mandate AS ENUM ('advisory', 'discretionary', 'execution');
CREATE TYPE asset_class AS ENUM ('equity', 'fixed_income', 'cash', 'fund', 'alternative', 'other');
CREATE TYPE price_unit AS ENUM ('unit', 'percent', 'pence');
CREATE TYPE transaction_type AS ENUM (
  'buy', 'sell', 'dividend', 'coupon', 'fee', 'deposit', 'withdrawal', 'fx', 'maturity'
);

-- In every table below, external_id is the booking system's ID.
CREATE TABLE portfolios (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  external_id text COLLATE "C" NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  base_currency currency_code NOT NULL,
  mandate mandate NOT NULL,
  closed_date date,
  -- The business date and extraction time of the last import that loaded this portfolio's positions.
  positions_business_date date,
  positions_extracted_at timestamptz
);
CREATE INDEX portfolios_user_id_idx ON portfolios (user_id);

CREATE TABLE instruments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  external_id text COLLATE "C" NOT NULL UNIQUE,
  isin text,
  name text NOT NULL,
  asset_class asset_class NOT NULL,
  currency currency_code NOT NULL,
  price_unit price_unit NOT NULL DEFAULT 'unit',
  maturity_date date,
  -- Percent per year: 4.125 is a coupon of 4.125%.
  coupon_rate finite_numeric
);

CREATE TABLE positions (
  portfolio_id uuid NOT NULL REFERENCES portfolios,
  instrument_id uuid NOT NULL REFERENCES instruments,
  quantity finite_numeric NOT NULL,
  price finite_numeric NOT NULL,
  price_date date NOT NULL,
  market_value_local finite_numeric NOT NULL,
  cost_local finite_numeric NOT NULL,
  accrued_interest finite_numeric NOT NULL DEFAULT 0,
  PRIMARY KEY (portfolio_id, instrument_id)
);

CREATE TABLE cash_accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  external_id text COLLATE "C" NOT NULL UNIQUE,
  portfolio_id uuid NOT NULL REFERENCES portfolios,
  currency currency_code NOT NULL,
  -- The booking system's balance at extracted_at. The view cash_account_balances derives the ledger balance.
  imported_balance finite_numeric NOT NULL,
  reserved_amount finite_numeric NOT NULL DEFAULT 0 CHECK (reserved_amount >= 0),
  iban_or_account text NOT NULL,
  closed_date date,
  business_date date NOT NULL,
  extracted_at timestamptz NOT NULL
);
CREATE INDEX cash_accounts_portfolio_id_idx ON cash_accounts (portfolio_id);

CREATE TABLE transactions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  external_id text COLLATE "C" NOT NULL UNIQUE,
  portfolio_id uuid NOT NULL REFERENCES portfolios,
  instrument_id uuid REFERENCES instruments,
  type transaction_type NOT NULL,
  trade_date date NOT NULL,
  value_date date NOT NULL,
  booking_date date NOT NULL,
  quantity finite_numeric,
  -- Signed: positive adds to the portfolio's cash.
  amount finite_numeric NOT NULL,
  currency currency_code NOT NULL,
  description text,
  is_cancelled boolean NOT NULL DEFAULT false
);
CREATE INDEX transactions_portfolio_id_idx ON transactions (portfolio_id, trade_date, id);
CREATE INDEX transactions_instrument_id_idx ON transactions (portfolio_id, instrument_id, trade_date, id)
  WHERE instrument_id IS NOT NULL;
CREATE INDEX transactions_booking_date_idx ON transactions (portfolio_id, type, booking_date)
  INCLUDE (amount, currency) WHERE NOT is_cancelled;

CREATE TABLE valuation_snapshots (
  portfolio_id uuid NOT NULL REFERENCES portfolios,
  date date NOT NULL,
  value_base finite_numeric NOT NULL,
  -- A derived snapshot's value with every holding converted at the rates of `date`, where value_base uses those of
  -- its price date. Only this one converts to another currency without mixing the rates of two dates.
  value_base_at_day_rates finite_numeric,
  net_flows_base finite_numeric NOT NULL,
  -- True when an import computed the row from positions and cash; false when a snapshots file supplied it.
  is_derived boolean NOT NULL DEFAULT false,
  PRIMARY KEY (portfolio_id, date) INCLUDE (value_base, value_base_at_day_rates, net_flows_base)
);

CREATE TABLE fx_rates (
  currency currency_code NOT NULL CHECK (currency <> 'EUR'),
  date date NOT NULL,
  per_eur finite_numeric NOT NULL CHECK (per_eur > 0),
  PRIMARY KEY (currency, date) INCLUDE (per_eur)
);

-- Returns the latest rate on or before on_date, or no row. EUR is 1 on every date. The last week is searched
-- first, because a scan with no lower bound tests every entry of an index page before it returns one.
CREATE FUNCTION find_fx_rate(rate_currency text, on_date date)
RETURNS TABLE (rate_date date, per_eur numeric)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT on_date, 1::numeric
  WHERE rate_currency = 'EUR'
  UNION ALL
  (
    SELECT rate.date, rate.per_eur::numeric
    FROM fx_rates AS rate
    WHERE rate.currency = rate_currency AND rate.date BETWEEN on_date - 7 AND on_date
    ORDER BY rate.date DESC
    LIMIT 1
  )
  UNION ALL
  (
    SELECT rate.date, rate.per_eur::numeric
    FROM fx_rates AS rate
    WHERE rate.currency = rate_currency AND rate.date <= on_date
    ORDER BY rate.date DESC
    LIMIT 1
  )
  LIMIT 1
$$;

-- Returns both legs of the cross rate and the date of the older one, or no row when a leg has no rate.
-- A currency converts to itself without any rate.
CREATE FUNCTION find_cross_rate(from_currency text, to_currency text, on_date date)
RETURNS TABLE (from_per_eur numeric, to_per_eur numeric, rate_date date)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT 1::numeric, 1::numeric, on_date
  WHERE from_currency = to_currency
  UNION ALL
  SELECT from_rate.per_eur, to_rate.per_eur, least(from_rate.rate_date, to_rate.rate_date)
  FROM find_fx_rate(from_currency, on_date) AS from_rate
  CROSS JOIN find_fx_rate(to_currency, on_date) AS to_rate
  WHERE from_currency <> to_currency
$$;

-- Multiplies before it divides, so the cross rate is never rounded. round() pads the dividend to 20 decimal
-- places, which makes PostgreSQL compute as many for the quotient. A missing rate gives NULL.
CREATE FUNCTION convert_amount(amount numeric, from_per_eur numeric, to_per_eur numeric)
RETURNS numeric
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT CASE WHEN from_per_eur = to_per_eur THEN amount ELSE round(amount * to_per_eur, 20) / from_per_eur END
$$;

-- Call it as complete_total(sum(value), every(value IS NOT NULL)), because sum() alone skips a NULL value.
-- Keeping 10 of the 20 decimal places removes the quotients' error, which could tip a total of exactly half a penny.
CREATE FUNCTION complete_total(total numeric, has_every_value boolean)
RETURNS numeric
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT CASE WHEN has_every_value IS NOT FALSE THEN trim_scale(round(coalesce(total, 0), 10)) END
$$;

-- A portfolio or cash account is open until the day before its closed_date.
CREATE FUNCTION is_open(closed_date date, on_date date)
RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT closed_date IS NULL OR closed_date > on_date
$$;

-- Removes case, accents and typographic apostrophes, so that a search for "l'oreal" finds "L’Oréal".
CREATE FUNCTION fold_search_text(original text)
RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT CASE
    WHEN octet_length(original) = length(original) THEN lower(original COLLATE "C")
    ELSE regexp_replace(normalize(replace(lower(original), '’', ''''), NFD), '[\u0300-\u036f]', '', 'g')
  END
$$;
