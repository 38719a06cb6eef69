import type { ReactElement } from 'react';

import { SectionTitle } from '../../components/common/SectionTitle';
import { MoneyRow } from '../../components/lists/MoneyRow';
import { RowGroup } from '../../components/lists/RowGroup';
import type { ValuationHistory } from '../../services/api/api.generated';
import { formatDate } from '../../utils/dates';

/** The steps from the opening to the closing value. Money in and out is no gain or loss, so it has no color. */
export function ChangeBreakdownSection({ history }: { history: ValuationHistory }): ReactElement | null {
  const { changeBreakdown: breakdown, reportingCurrency: currency } = history;
  if (breakdown === null) return null;

  return (
    <>
      <SectionTitle title="What changed" />
      <RowGroup>
        <MoneyRow
          label={`Value on ${formatDate(breakdown.openingDate)}`}
          amount={breakdown.openingValue}
          currency={currency}
        />
        <MoneyRow label="Money in and out" amount={breakdown.netFlows} currency={currency} isSigned />
        <MoneyRow label="Income" amount={breakdown.income} currency={currency} isChange />
        <MoneyRow label="Fees" amount={breakdown.fees} currency={currency} isChange />
        <MoneyRow
          label="Markets and currencies"
          amount={breakdown.marketsAndCurrencies}
          currency={currency}
          isChange
        />
        <MoneyRow
          label={`Value on ${formatDate(breakdown.closingDate)}`}
          amount={breakdown.closingValue}
          currency={currency}
          isTotal
        />
      </RowGroup>
    </>
  );
}
