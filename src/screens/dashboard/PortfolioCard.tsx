import type { ReactElement } from 'react';

import { AppText } from '../../components/common/AppText';
import { MoneyText } from '../../components/common/MoneyText';
import { PercentText } from '../../components/common/PercentText';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { MANDATE_LABELS } from '../../constants/mandates';
import type { PortfolioSummary } from '../../services/api/api.generated';
import { joinDetails } from '../../utils/text';
import { StaleMark } from './StaleMark';

interface PortfolioCardProps {
  portfolio: PortfolioSummary;
  reportingCurrency: string;
  onPress: () => void;
}

export function PortfolioCard({ portfolio, reportingCurrency, onPress }: PortfolioCardProps): ReactElement {
  return (
    <RowGroup>
      <ListRow
        title={portfolio.name}
        isTitleBold
        badge={<StaleMark staleValueCount={portfolio.staleValueCount} isIconOnly />}
        subtitle={joinDetails(MANDATE_LABELS[portfolio.mandate], portfolio.baseCurrency)}
        trailing={
          <>
            <MoneyText amount={portfolio.value} currency={reportingCurrency} weight="semibold" />
            <AppText variant="footnote" color="textMuted">
              <PercentText percent={portfolio.yearToDateReturnPercent} isChange variant="footnote" /> YTD
            </AppText>
          </>
        }
        onPress={onPress}
      />
    </RowGroup>
  );
}
