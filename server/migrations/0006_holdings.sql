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
CREATE VIEW holdings AS
SELECT
  portfolio_id,
  asset_class,
  currency,
  price_date,
  price_date AS valuation_date,
  NULL::date AS closed_date,
  value_local
FROM position_details
UNION ALL
SELECT portfolio_id, 'cash'::asset_class, currency, NULL::date, business_date, closed_date, ledger_balance
FROM cash_account_balances;
