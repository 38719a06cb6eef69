import { useWindowDimensions } from 'react-native';

import { BAR_MAX_FONT_SCALE, TEXT_VARIANTS } from '../../../constants/typography';
import { INPUT_INSET } from '../common/inputInset';

const GLYPH_WIDTH_EM = 0.54;
const CHIP_WIDTH_WITHOUT_LABEL = 56;
const CHIP_LABEL_WIDTH = 32;

/** Returns the largest font size, up to that of a headline amount, at which the field shows all of `text`. */
export function useAmountFontSize(text: string, { hasCurrencyChip }: { hasCurrencyChip: boolean }): number {
  const { width, fontScale } = useWindowDimensions();
  const limitedFontScale = Math.min(fontScale, BAR_MAX_FONT_SCALE);
  const chipWidth = hasCurrencyChip ? CHIP_WIDTH_WITHOUT_LABEL + CHIP_LABEL_WIDTH * limitedFontScale : 0;
  const fittedSize = Math.floor((width - INPUT_INSET - chipWidth) / (text.length * GLYPH_WIDTH_EM));
  const maxSize = TEXT_VARIANTS.amount.fontSize * limitedFontScale;
  return Math.max(Math.min(fittedSize, maxSize), TEXT_VARIANTS.caption.fontSize);
}
