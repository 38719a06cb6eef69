import type { ReactElement } from 'react';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSpokenMoneyFormatter } from '../../hooks/useSpokenMoneyFormatter';
import type { Maturity } from '../../services/api/api.generated';
import { formatDate } from '../../utils/dates';
import { formatTimeToMaturity } from '../../utils/formatTimeToMaturity';
import { joinDetails, joinLabels } from '../../utils/text';
import { Badge } from '../common/Badge';
import { MoneyText } from '../common/MoneyText';
import { DateTile } from './DateTile';
import { ListRow } from './ListRow';

interface MaturityRowProps {
  maturity: Maturity;
  reportingCurrency: string;
  /** Names the portfolio, in a list that covers several. */
  hasPortfolioName?: boolean;
  onPress: () => void;
}

export function MaturityRow({
  maturity,
  reportingCurrency,
  hasPortfolioName = false,
  onPress,
}: MaturityRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const formatAmount = useSpokenMoneyFormatter(maturity.currency);
  const date = formatDate(maturity.maturityDate);
  const timeToMaturity = formatTimeToMaturity(maturity.daysToMaturity);
  const portfolioName = hasPortfolioName && maturity.portfolioName;

  return (
    <ListRow
      leading={<DateTile date={maturity.maturityDate} />}
      title={maturity.name}
      // With large text a row omits its leading element, so the date moves here.
      subtitle={joinDetails(isLargeText && date, timeToMaturity, portfolioName)}
      trailing={
        <>
          <MoneyText amount={maturity.amountLocal} currency={maturity.currency} weight="semibold" />
          {maturity.currency !== reportingCurrency && (
            <MoneyText
              amount={maturity.amount}
              currency={reportingCurrency}
              variant="footnote"
              color="textMuted"
            />
          )}
          {maturity.isDueSoon && <Badge label="Due soon" tone="warning" />}
        </>
      }
      accessibilityLabel={joinLabels(
        maturity.name,
        formatAmount(maturity.amountLocal),
        `matures ${date}`,
        maturity.isDueSoon && 'due soon',
        portfolioName,
      )}
      onPress={onPress}
    />
  );
}
