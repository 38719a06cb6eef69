-- Up Migration

CREATE VIEW position_details AS
SELECT
  position.portfolio_id,
  position.instrument_id,
  instrument.name,
  instrument.isin,
  instrument.asset_class,
  instrument.currency,
  instrument.price_unit,
  instrument.maturity_date,
  instrument.coupon_rate,
  position.quantity,
  position.price,
  position.price_date,
  position.market_value_local,
  position.cost_local,
  position.accrued_interest,
  position.market_value_local + position.accrued_interest AS value_local,
  position.market_value_local - position.cost_local AS unrealised_gain_local
FROM positions AS position
JOIN instruments AS instrument ON instrument.id = position.instrument_id;

-- Every position and cash account with its value in its own currency, and the date whose rate converts it.
-- Screens use value_local. Snapshots use imported_value_local, which no executed payment has reduced.
CREATE VIEW holdings AS
SELECT
  portfolio_id,
  asset_class,
  currency,
  price_date,
  price_date AS valuation_date,
  NULL::date AS closed_date,
  value_local,
  value_local AS imported_value_local
FROM position_details
UNION ALL
SELECT
  account.portfolio_id,
  'cash'::asset_class,
  account.currency,
  NULL::date,
  account.business_date,
  account.closed_date,
  (SELECT balance.ledger_balance FROM cash_account_balances AS balance WHERE balance.id = account.id),
  account.imported_balance::numeric
FROM cash_accounts AS account;

-- Returns each portfolio's snapshot value in its base currency: 0 without holdings, NULL when a rate is missing.
CREATE FUNCTION calculate_snapshot_values(portfolio_ids uuid[], on_date date)
RETURNS TABLE (portfolio_id uuid, value_base numeric)
LANGUAGE sql STABLE AS $$
  WITH subtotals AS (
    SELECT subtotal.portfolio_id, portfolio.base_currency, subtotal.currency, subtotal.valuation_date, subtotal.amount
    FROM (
      SELECT portfolio_id, currency, valuation_date, sum(imported_value_local) AS amount
      FROM holdings
      WHERE portfolio_id = ANY (portfolio_ids) AND is_open(closed_date, on_date)
      GROUP BY portfolio_id, currency, valuation_date
    ) AS subtotal
    JOIN portfolios AS portfolio ON portfolio.id = subtotal.portfolio_id
  ),
  rates AS MATERIALIZED (
    SELECT base_currency, currency, valuation_date, from_per_eur, to_per_eur
    FROM (SELECT DISTINCT base_currency, currency, valuation_date FROM subtotals) AS rate_keys
    CROSS JOIN find_cross_rate(currency, base_currency, valuation_date)
  ),
  converted_subtotals AS (
    SELECT portfolio_id, convert_amount(amount, from_per_eur, to_per_eur) AS value
    FROM subtotals
    LEFT JOIN rates USING (base_currency, currency, valuation_date)
    UNION ALL
    SELECT unnest(portfolio_ids), 0
  )
  SELECT portfolio_id, complete_total(sum(value), every(value IS NOT NULL))
  FROM converted_subtotals
  GROUP BY portfolio_id
$$;
