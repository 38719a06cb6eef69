import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import type { IconName } from '../../../components/common/Icon';
import { IconDisc } from '../../../components/common/IconDisc';
import { MoneyText } from '../../../components/common/MoneyText';
import { Notice } from '../../../components/common/Notice';
import { ASSET_CLASSES } from '../../../constants/assetClasses';
import { SPACING } from '../../../constants/layout';
import type { AssetClass, PositionDetail } from '../../../services/api/api.generated';
import { formatDate } from '../../../utils/dates';
import { getChangeColor } from '../../../utils/getChangeColor';
import { formatPercent } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';

const ASSET_CLASS_ICONS: Record<AssetClass, IconName> = {
  equity: 'trending-up-outline',
  fixed_income: 'ribbon-outline',
  fund: 'layers-outline',
  alternative: 'diamond-outline',
  cash: 'wallet-outline',
  other: 'shapes-outline',
};

export function HoldingSummary({ detail }: { detail: PositionDetail }): ReactElement {
  const { position, portfolioName, reportingCurrency } = detail;
  const share =
    position.weightPercent === null
      ? portfolioName
      : `${formatPercent(position.weightPercent)} of ${portfolioName}`;
  const gainPercent = formatPercent(position.unrealisedGainPercent, { isSigned: true });

  return (
    <View style={styles.summary}>
      <Card>
        <View style={styles.heading}>
          <IconDisc icon={ASSET_CLASS_ICONS[position.assetClass]} size={48} />
          <View style={styles.titles}>
            <AppText role="heading" variant="section">
              {position.name}
            </AppText>
            <AppText variant="footnote" color="textMuted">
              {joinDetails(ASSET_CLASSES[position.assetClass].label, share)}
            </AppText>
          </View>
        </View>
        <MoneyText amount={position.value} currency={reportingCurrency} variant="amount" />
        <AppText variant="label" color="textMuted">
          <MoneyText
            amount={position.unrealisedGain}
            currency={reportingCurrency}
            variant="label"
            weight="semibold"
            isChange
          />
          {position.unrealisedGainPercent !== null && (
            <AppText variant="label" weight="semibold" color={getChangeColor(gainPercent)}>
              {` (${gainPercent})`}
            </AppText>
          )}{' '}
          unrealised
        </AppText>
      </Card>
      {position.isPriceStale && (
        <Notice
          kind="warning"
          title="Stale price."
          message={`The latest price is from ${formatDate(position.priceDate)}, so the value may have changed.`}
        />
      )}
      {position.isRateStale && (
        <Notice
          kind="warning"
          title="Stale rate."
          message={`The exchange rate is older than the price, so the value in ${reportingCurrency} may differ.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, marginTop: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.md },
  titles: { flex: 1, gap: SPACING.xxs },
});
