import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import interMedium from '../../assets/fonts/Inter-Medium.ttf';
import interRegular from '../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter-SemiBold.ttf';
import sourceSerifSemiBold from '../../assets/fonts/SourceSerif4-SemiBold.ttf';
import { FONTS } from '../constants/typography';

/** Loads the fonts and returns whether loading has ended. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    ...Ionicons.font,
    [FONTS.regular]: interRegular,
    [FONTS.medium]: interMedium,
    [FONTS.semibold]: interSemiBold,
    [FONTS.serif]: sourceSerifSemiBold,
  });
  return isLoaded || error !== null;
}
