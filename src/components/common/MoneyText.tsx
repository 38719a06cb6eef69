import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { SPACING } from '../../constants/layout';
import { TEXT_VARIANTS } from '../../constants/typography';
import { useIsAmountMasked } from '../../contexts/AmountMaskContext';
import { getChangeColor } from '../../utils/getChangeColor';
import { formatMaskedMoney, formatMoney, type MoneyFormat } from '../../utils/money';
import { AppText, MAX_FONT_SCALE, type AppTextProps } from './AppText';

// An upper bound of the mean glyph width of an amount, in either typeface.
const GLYPH_WIDTH_EM = 0.6;
const DECIMALS_SCALE = 0.58;
// The screen's gutter and a card's padding, on both sides.
const HORIZONTAL_INSET = SPACING.lg * 4;

interface MoneyTextProps extends MoneyFormat, Omit<AppTextProps, 'children'> {
  amount: string | null;
  currency: string;
  /** Shows a gain or loss: signed, and colored by its sign. */
  isChange?: boolean;
  /** Ignores "Hide amounts", for figures that the client must check before confirming. */
  isAlwaysVisible?: boolean;
}

/** An amount that masks itself and shrinks to fit. `amount` and `headline` have small, muted decimals. */
export function MoneyText({
  amount,
  currency,
  notation,
  isChange = false,
  isSigned = isChange,
  isAlwaysVisible = false,
  variant = 'body',
  color,
  ...textProps
}: MoneyTextProps): ReactElement {
  const { width: windowWidth } = useWindowDimensions();
  const isMasked = useIsAmountMasked() && !isAlwaysVisible && amount !== null;

  const text = isMasked
    ? formatMaskedMoney(amount, currency)
    : formatMoney(amount, currency, { notation, isSigned });
  const hasSmallDecimals = variant === 'amount' || variant === 'headline';
  const [mainText = text, decimalsText = ''] = hasSmallDecimals ? text.split(/(?=\.\d+$)/) : [];

  const { fontSize } = TEXT_VARIANTS[variant];
  const textWidth = (mainText.length + decimalsText.length * DECIMALS_SCALE) * GLYPH_WIDTH_EM * fontSize;
  const fitScale = (windowWidth - HORIZONTAL_INSET) / textWidth;
  const fittedFontSize = fontSize * Math.min(fitScale, 1);
  const maxFontScale = Math.min(Math.max(fitScale, 1), MAX_FONT_SCALE);

  return (
    <AppText
      accessibilityLabel={isMasked ? 'Amount hidden' : undefined}
      isTabular
      {...textProps}
      variant={variant}
      color={isChange ? getChangeColor(text) : color}
      maxFontSizeMultiplier={maxFontScale}
      style={[{ fontSize: fittedFontSize }, textProps.style]}
    >
      {mainText}
      {decimalsText !== '' && (
        <AppText
          variant={variant}
          color={color === 'onGradient' ? 'onGradientMuted' : 'textMuted'}
          maxFontSizeMultiplier={maxFontScale}
          style={{ fontSize: fittedFontSize * DECIMALS_SCALE }}
        >
          {decimalsText}
        </AppText>
      )}
    </AppText>
  );
}
