import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/common/Icon';
import { FONTS, TEXT_VARIANTS } from '../constants/typography';
import { useTheme } from '../contexts/ThemeContext';
import { useUnreadDocumentCount } from '../hooks/useUnreadDocumentCount';
import type { MainTabParamList, StackRouteName } from '../types/mainTabNavigation';
import { DashboardNavigator } from './DashboardNavigator';
import { DocumentsNavigator } from './DocumentsNavigator';
import { PaymentsNavigator } from './PaymentsNavigator';
import { ProfileNavigator } from './ProfileNavigator';

const TAB_BAR_HEIGHT = 56;
const MAX_BADGE_COUNT = 99;

const TABS = {
  DashboardTab: { title: 'Dashboard', icon: 'pie-chart' },
  DocumentsTab: { title: 'Documents', icon: 'document-text' },
  PaymentsTab: { title: 'Payments', icon: 'paper-plane' },
  ProfileTab: { title: 'Profile', icon: 'person' },
} as const;

const ROUTES_WITHOUT_TAB_BAR = new Set<string>([
  'DocumentViewer',
  'PaymentForm',
  'PaymentReview',
  'PaymentResult',
  'BeneficiaryForm',
  'ChangePassword',
  'ChangePin',
] satisfies StackRouteName[]);

const Tab = createBottomTabNavigator<MainTabParamList>();

function getUnreadOptions(unreadCount: number): BottomTabNavigationOptions {
  if (unreadCount === 0) return {};
  return {
    tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarAccessibilityLabel: `${TABS.DocumentsTab.title}, ${unreadCount} unread`,
  };
}

export function MainTabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadDocumentCount = useUnreadDocumentCount();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => {
        const { title, icon } = TABS[route.name];
        const isTabBarHidden = ROUTES_WITHOUT_TAB_BAR.has(getFocusedRouteNameFromRoute(route) ?? '');
        return {
          title,
          headerShown: false,
          tabBarIcon: ({ focused }) => (
            <Icon
              name={focused ? icon : `${icon}-outline`}
              size={24}
              color={focused ? 'primary' : 'textMuted'}
            />
          ),
          tabBarActiveTintColor: colors.primary,
          tabBarInactiveTintColor: colors.textMuted,
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: styles.label,
          tabBarBadgeStyle: [styles.badge, { color: colors.onPrimary, backgroundColor: colors.negative }],
          tabBarStyle: isTabBarHidden ? styles.hidden : { height: TAB_BAR_HEIGHT + insets.bottom },
        };
      }}
    >
      <Tab.Screen name="DashboardTab" component={DashboardNavigator} />
      <Tab.Screen
        name="DocumentsTab"
        component={DocumentsNavigator}
        options={getUnreadOptions(unreadDocumentCount)}
      />
      <Tab.Screen name="PaymentsTab" component={PaymentsNavigator} />
      <Tab.Screen name="ProfileTab" component={ProfileNavigator} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { ...TEXT_VARIANTS.caption, fontFamily: FONTS.medium },
  badge: { end: -10, maxWidth: 40, fontFamily: FONTS.semibold, fontSize: TEXT_VARIANTS.caption.fontSize },
  hidden: { display: 'none' },
});
