import type { ReactElement } from 'react';

import { ColorSwatch } from '../../../components/common/ColorSwatch';
import { MoneyText } from '../../../components/common/MoneyText';
import { GroupLabel } from '../../../components/lists/GroupLabel';
import { ASSET_CLASSES } from '../../../constants/assetClasses';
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
  const { label, color } = ASSET_CLASSES[slice.assetClass];
  return (
    <GroupLabel
      label={joinDetails(label, hasSubtotal && slice.percent !== null && formatPercent(slice.percent))}
      leading={<ColorSwatch color={color} />}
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
