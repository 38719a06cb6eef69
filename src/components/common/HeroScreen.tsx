import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { Gradient } from './Gradient';
import { HeaderInset } from './HeaderInset';
import { Screen } from './Screen';
import { TitleBar, type TitleBarProps } from './TitleBar';

interface HeroScreenProps extends TitleBarProps {
  onRefresh?: () => unknown;
  children: ReactNode;
}

/** A screen whose gradient band scrolls away, and whose first child, a card, overlaps that band. */
export function HeroScreen({ onRefresh, children, ...titleBarProps }: HeroScreenProps): ReactElement {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh, 'onGradient');
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <Gradient locations={[0, 0.42]} style={styles.gradient} />
      <HeaderInset />
      <ScrollView ref={scrollViewRef} refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <TitleBar {...titleBarProps} />
        <View style={styles.body}>
          <View style={styles.bodyBackground} />
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The gradient is taller than the band, so that pulling down reveals more of it.
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: '50%' },
  content: { flexGrow: 1 },
  body: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  bodyBackground: {
    position: 'absolute',
    top: SPACING.xxl,
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
  },
}));
