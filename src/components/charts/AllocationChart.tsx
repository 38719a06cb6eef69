import Big from 'big.js';
import { useMemo, type ReactElement } from 'react';

import { ASSET_CLASSES } from '../../constants/assetClasses';
import type { AllocationSlice } from '../../services/api/api.generated';
import { DonutChart } from './DonutChart';
import { ShareBars } from './ShareBars';

const TITLE = 'Asset allocation';
const BAR_LABEL_WIDTH = 92;

interface AllocationChartProps {
  allocation: readonly AllocationSlice[];
  currency: string;
}

function isDrawableAsSlice({ value, percent }: AllocationSlice): boolean {
  return value !== null && percent !== null && Big(value).gte(0);
}

/** A donut by asset class, or bars when a class is negative or has no percentage. */
export function AllocationChart({ allocation, currency }: AllocationChartProps): ReactElement {
  const shares = useMemo(
    () =>
      allocation.map(({ assetClass, value, percent }) => ({ ...ASSET_CLASSES[assetClass], value, percent })),
    [allocation],
  );

  if (allocation.every(isDrawableAsSlice))
    return <DonutChart title={TITLE} shares={shares} currency={currency} />;
  return <ShareBars title={TITLE} shares={shares} currency={currency} labelWidth={BAR_LABEL_WIDTH} />;
}
