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
  position.market_value_local + position.accrued_interest AS value_local
FROM positions AS position
JOIN instruments AS instrument ON instrument.id = position.instrument_id;

-- Every position and cash account with its value in its own currency, and the date whose rate converts it.
CREATE VIEW holdings AS
SELECT
  portfolio_id, asset_class, currency, price_date AS valuation_date, value_local,
  NULL::uuid AS account_id, NULL::text AS iban_or_account, NULL::date AS closed_date,
  instrument_id, name, isin, price_unit, maturity_date, coupon_rate, quantity, price, price_date,
  market_value_local, cost_local, accrued_interest
FROM position_details
UNION ALL
SELECT
  portfolio_id, 'cash', currency, business_date, ledger_balance,
  id, iban_or_account, closed_date,
  NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL,
  NULL, NULL, NULL
FROM cash_account_balances;
