import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { BackHeader } from '../../components/common/BackHeader';
import { MoneyText } from '../../components/common/MoneyText';
import { PercentText } from '../../components/common/PercentText';
import { SPACING } from '../../constants/layout';
import { MANDATE_LABELS } from '../../constants/mandates';
import { BAR_MAX_FONT_SCALE } from '../../constants/typography';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import type { PortfolioSummary } from '../../services/api/api.generated';

interface PortfolioHeaderProps {
  portfolio: PortfolioSummary | undefined;
  reportingCurrency: string | undefined;
  onBack: () => void;
}

export function PortfolioHeader({
  portfolio,
  reportingCurrency,
  onBack,
}: PortfolioHeaderProps): ReactElement {
  // On a small phone the summary and the keyboard together leave no room for search results.
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <BackHeader variant="gradient" title={portfolio?.name ?? 'Portfolio'} onBack={onBack}>
      {portfolio && reportingCurrency !== undefined && !isKeyboardVisible && (
        <View style={styles.summary}>
          <MoneyText
            amount={portfolio.value}
            currency={reportingCurrency}
            variant="amount"
            color="onGradient"
          />
          <AppText
            variant="footnote"
            color="onGradientMuted"
            align="center"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            <PercentText
              percent={portfolio.yearToDateReturnPercent}
              variant="footnote"
              weight="semibold"
              isChange
              isOnGradient
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            />{' '}
            YTD · {MANDATE_LABELS[portfolio.mandate]}
          </AppText>
        </View>
      )}
    </BackHeader>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
