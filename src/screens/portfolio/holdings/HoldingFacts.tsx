import Big from 'big.js';
import type { ReactElement } from 'react';

import { DetailRow } from '../../../components/lists/DetailRow';
import { GroupLabel } from '../../../components/lists/GroupLabel';
import { MoneyRow } from '../../../components/lists/MoneyRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { ASSET_CLASSES } from '../../../constants/assetClasses';
import { useFigureMask } from '../../../contexts/AmountMaskContext';
import type { PositionDetail } from '../../../services/api/api.generated';
import { formatDate } from '../../../utils/dates';
import { formatPrice } from '../../../utils/money';
import { formatQuantity } from '../../../utils/numbers';

export function HoldingFacts({ detail }: { detail: PositionDetail }): ReactElement {
  const maskFigure = useFigureMask();
  const { position, accruedInterestLocal, couponRate, maturityDate, exchangeRate, exchangeRateDate } = detail;
  const { currency } = position;
  const hasInterest = couponRate !== null || !new Big(accruedInterestLocal).eq(0);

  return (
    <>
      <GroupLabel label="Position" />
      <RowGroup>
        <DetailRow
          label={position.priceUnit === 'percent' ? 'Nominal' : 'Quantity'}
          value={maskFigure(formatQuantity(position.quantity))}
        />
        <DetailRow
          label={`Price on ${formatDate(position.priceDate)}`}
          value={maskFigure(formatPrice(position.price, currency, position.priceUnit))}
        />
        <MoneyRow label="Market value" amount={detail.marketValueLocal} currency={currency} />
        {hasInterest && (
          <MoneyRow label="Accrued interest" amount={accruedInterestLocal} currency={currency} />
        )}
        <MoneyRow label="Cost" amount={detail.costLocal} currency={currency} />
        <MoneyRow label="Unrealised P/L" amount={detail.unrealisedGainLocal} currency={currency} isChange />
        {exchangeRate !== null && exchangeRateDate !== null && (
          <DetailRow
            label={`Rate on ${formatDate(exchangeRateDate)}`}
            value={`1 ${currency} = ${formatQuantity(exchangeRate)} ${detail.reportingCurrency}`}
          />
        )}
      </RowGroup>
      <GroupLabel label="Instrument" />
      <RowGroup>
        {position.isin !== null && <DetailRow label="ISIN" value={position.isin} />}
        <DetailRow label="Asset class" value={ASSET_CLASSES[position.assetClass].label} />
        <DetailRow label="Currency" value={currency} />
        {couponRate !== null && <DetailRow label="Coupon" value={`${formatQuantity(couponRate)}% a year`} />}
        {maturityDate !== null && <DetailRow label="Maturity" value={formatDate(maturityDate)} />}
      </RowGroup>
    </>
  );
}
