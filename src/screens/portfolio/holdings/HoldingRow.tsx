import type { ReactElement } from 'react';

import { Badge } from '../../../components/common/Badge';
import { MoneyText } from '../../../components/common/MoneyText';
import { ListRow } from '../../../components/lists/ListRow';
import { useFigureMask, useIsAmountMasked, useMoneyFormatter } from '../../../contexts/AmountMaskContext';
import { useSpokenMoneyFormatter } from '../../../hooks/useSpokenMoneyFormatter';
import { formatPrice } from '../../../utils/money';
import { formatPercent, formatQuantity } from '../../../utils/numbers';
import { joinDetails, joinLabels } from '../../../utils/text';
import type { Holding } from './arrangeHoldings';

interface HoldingRowProps {
  holding: Holding;
  reportingCurrency: string;
  onOpen: (instrumentId: string) => void;
}

export function HoldingRow({ holding, reportingCurrency, onOpen }: HoldingRowProps): ReactElement {
  const isMasked = useIsAmountMasked();
  const formatMoney = useMoneyFormatter();
  const formatSpokenMoney = useSpokenMoneyFormatter(reportingCurrency);
  const maskFigure = useFigureMask();
  const { name, currency, value, weightPercent, unrealisedGain } = holding;

  function formatSize(): string {
    if (holding.kind === 'position') {
      const price = formatPrice(holding.price, currency, holding.priceUnit);
      return `${maskFigure(formatQuantity(holding.quantity))} × ${maskFigure(price)}`;
    }
    const localBalance = currency !== reportingCurrency && formatMoney(holding.ledgerBalance, currency);
    return joinDetails(`Ending ${holding.ibanOrAccount.replace(/\s/g, '').slice(-4)}`, localBalance);
  }

  const size = formatSize();
  const weight = weightPercent !== null && formatPercent(weightPercent);
  const staleLabel = getStaleLabel(holding);

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(size, weight)}
      badge={staleLabel !== null && <Badge label={staleLabel} tone="warning" />}
      trailing={
        <>
          <MoneyText amount={value} currency={reportingCurrency} weight="semibold" />
          {holding.kind === 'position' && (
            <MoneyText amount={unrealisedGain} currency={reportingCurrency} variant="footnote" isChange />
          )}
        </>
      }
      accessibilityLabel={joinLabels(
        name,
        staleLabel,
        `value ${formatSpokenMoney(value)}`,
        !isMasked && size,
        weight && `weight ${weight}`,
        unrealisedGain !== null && `unrealised profit or loss ${formatSpokenMoney(unrealisedGain)}`,
      )}
      onPress={holding.kind === 'position' ? () => onOpen(holding.instrumentId) : undefined}
    />
  );
}

function getStaleLabel(holding: Holding): string | null {
  if (holding.kind === 'position' && holding.isPriceStale) return 'Stale price';
  return holding.isRateStale ? 'Stale rate' : null;
}
