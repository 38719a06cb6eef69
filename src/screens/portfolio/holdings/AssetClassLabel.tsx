import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MoneyText } from '../../../components/common/MoneyText';
import { GroupLabel } from '../../../components/lists/GroupLabel';
import { ASSET_CLASSES } from '../../../constants/assetClasses';
import { useTheme } from '../../../contexts/ThemeContext';
import type { AllocationSlice } from '../../../services/api/api.generated';
import { formatPercent } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';

interface AssetClassLabelProps {
  slice: AllocationSlice;
  currency: string;
  /** False while a search hides some of the holdings that the subtotal includes. */
  hasSubtotal: boolean;
  isFirst: boolean;
}

export function AssetClassLabel({
  slice,
  currency,
  hasSubtotal,
  isFirst,
}: AssetClassLabelProps): ReactElement {
  const { colors } = useTheme();
  const { label, color } = ASSET_CLASSES[slice.assetClass];
  return (
    <GroupLabel
      label={joinDetails(label, hasSubtotal && slice.percent !== null && formatPercent(slice.percent))}
      leading={<View style={[styles.swatch, { backgroundColor: colors[color] }]} />}
      trailing={
        hasSubtotal && (
          <MoneyText
            amount={slice.value}
            currency={currency}
            variant="footnote"
            weight="medium"
            color="textMuted"
          />
        )
      }
      isFirst={isFirst}
    />
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
