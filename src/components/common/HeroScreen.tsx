import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { Gradient } from './Gradient';
import { HeaderInset } from './HeaderInset';
import { TitleBar, type TitleBarProps } from './TitleBar';

// The gradient fills the screen, but reaches its end color at about the bottom of the band.
const GRADIENT_LOCATIONS = [0, 0.21] as const;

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
    <Gradient locations={GRADIENT_LOCATIONS} style={styles.screen}>
      <View style={styles.overscrollBackground} />
      <HeaderInset />
      <ScrollView ref={scrollViewRef} refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <TitleBar {...titleBarProps} />
        <View style={styles.body}>
          <View style={styles.bodyBackground} />
          {children}
        </View>
      </ScrollView>
    </Gradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1 },
  // Overscroll reveals the gradient at the top, and this at the bottom.
  overscrollBackground: {
    position: 'absolute',
    top: '50%',
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
  },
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
