import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/common/AppText';
import { Gradient } from '../../components/common/Gradient';
import { HeaderInset } from '../../components/common/HeaderInset';
import { Icon } from '../../components/common/Icon';
import { Screen } from '../../components/common/Screen';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { AuthScreenProps } from '../../types/authNavigation';
import { SignInForm } from './SignInForm';
import { Wordmark } from './Wordmark';

export function SignInScreen({ navigation }: AuthScreenProps<'AuthStep'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const scrollViewRef = useRef<ScrollView>(null);
  const [brandHeight, setBrandHeight] = useState(windowHeight / 2);

  // Scrolls the brand away, which leaves both fields and the button above the keyboard.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      scrollViewRef.current?.scrollTo({ y: brandHeight });
    });
    return () => subscription.remove();
  }, [brandHeight]);

  return (
    <Screen>
      <View style={styles.surface}>
        <Gradient style={[styles.gradient, { height: insets.top + brandHeight + RADIUS.sheet }]} />
        <HeaderInset />
        <ScrollView
          ref={scrollViewRef}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ minHeight: windowHeight - insets.top }}
        >
          <View style={styles.brand} onLayout={(event) => setBrandHeight(event.nativeEvent.layout.height)}>
            <Wordmark isCompact={isShortWindow} />
          </View>
          <View style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.xl }]}>
            <SignInForm onRecover={(params) => navigation.navigate('Recovery', params)} />
            <View style={styles.advice}>
              <Icon name="shield-checkmark-outline" size={16} color="textMuted" />
              <AppText variant="footnote" color="textMuted" style={styles.adviceText}>
                We will never ask you to share your PIN.
              </AppText>
            </View>
          </View>
        </ScrollView>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { flex: 1, backgroundColor: colors.surface },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0 },
  brand: { flexGrow: 3, justifyContent: 'center', padding: SPACING.lg },
  sheet: {
    flexGrow: 2,
    justifyContent: 'space-between',
    gap: SPACING.xl,
    padding: SPACING.xl,
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  advice: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  adviceText: { flexShrink: 1 },
}));
