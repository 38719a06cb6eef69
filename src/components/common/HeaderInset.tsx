import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderBannerContext } from '../../contexts/HeaderBannerContext';

/** The top of every header: the status bar's safe area, then the banner if there is one. */
export function HeaderInset(): ReactElement {
  const insets = useSafeAreaInsets();
  const banner = useContext(HeaderBannerContext);
  return <View style={{ paddingTop: insets.top }}>{banner}</View>;
}
