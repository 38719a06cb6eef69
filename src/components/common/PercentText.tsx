import type { ReactElement } from 'react';

import { getChangeColor } from '../../utils/getChangeColor';
import { formatPercent } from '../../utils/numbers';
import { AppText, type AppTextProps } from './AppText';

interface PercentTextProps extends Omit<AppTextProps, 'children'> {
  percent: string | null;
  /** Shows a gain or loss: signed, and colored by its sign. */
  isChange?: boolean;
  isOnGradient?: boolean;
}

export function PercentText({
  percent,
  isChange = false,
  isOnGradient = false,
  color,
  ...textProps
}: PercentTextProps): ReactElement {
  const text = formatPercent(percent, { isSigned: isChange });
  return (
    <AppText isTabular {...textProps} color={isChange ? getChangeColor(text, isOnGradient) : color}>
      {text}
    </AppText>
  );
}
