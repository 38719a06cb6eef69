import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { OfflineBanner } from '../components/common/OfflineBanner';
import { FlashMessageHost } from '../components/modals/FlashMessageHost';
import { OverlayHost } from '../components/modals/OverlayHost';
import { HeaderBannerContext } from '../contexts/HeaderBannerContext';
import { ExpiryBanner } from '../screens/auth/ExpiryBanner';
import { IdleWarningSheet } from '../screens/auth/IdleWarningSheet';
import type { MainTabParamList } from '../types/mainTabNavigation';
import { MainTabNavigator } from './MainTabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const HEADER_BANNERS = (
  <>
    <OfflineBanner />
    <ExpiryBanner />
  </>
);

/** The tabs. While locked they keep their state, and are hidden from sight, touch and screen readers. */
export function LockableTabs({ isLocked }: { isLocked: boolean }): ReactElement {
  const navigationTheme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef<MainTabParamList>();

  // Navigating while hidden lets PIN entry lift straight onto the Dashboard.
  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    navigationRef.navigate('DashboardTab', { screen: 'Dashboard', pop: true });
  }, [isLocked, navigationRef]);

  return (
    <View aria-hidden={isLocked} collapsable={false} style={isLocked ? styles.hidden : styles.visible}>
      <NavigationContainer ref={navigationRef} theme={navigationTheme}>
        <HeaderBannerContext value={HEADER_BANNERS}>
          <OverlayHost isCovered={isLocked}>
            <MainTabNavigator />
            <IdleWarningSheet />
          </OverlayHost>
        </HeaderBannerContext>
      </NavigationContainer>
      <FlashMessageHost />
    </View>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  // On iOS, `display: 'none'` destroys the native views, and a stack may report its top screen as dismissed.
  hidden: Platform.select({
    ios: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' },
    default: { display: 'none' },
  }),
});
