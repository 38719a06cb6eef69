import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams, ParamListBase } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DashboardStackParamList } from './dashboardNavigation';
import type { DocumentsStackParamList } from './documentsNavigation';
import type { PaymentsStackParamList } from './paymentsNavigation';
import type { ProfileStackParamList } from './profileNavigation';

export type MainTabParamList = {
  DashboardTab: NavigatorScreenParams<DashboardStackParamList> | undefined;
  DocumentsTab: NavigatorScreenParams<DocumentsStackParamList> | undefined;
  PaymentsTab: NavigatorScreenParams<PaymentsStackParamList> | undefined;
  ProfileTab: NavigatorScreenParams<ProfileStackParamList> | undefined;
};

export type StackRouteName = keyof (DashboardStackParamList &
  DocumentsStackParamList &
  PaymentsStackParamList &
  ProfileStackParamList);

/** The props of a screen in a tab's stack, which may also navigate to the other tabs. */
type TabStackScreenProps<
  ParamList extends ParamListBase,
  Name extends keyof ParamList & string,
> = CompositeScreenProps<NativeStackScreenProps<ParamList, Name>, BottomTabScreenProps<MainTabParamList>>;

export type DashboardScreenProps<Name extends keyof DashboardStackParamList> = TabStackScreenProps<
  DashboardStackParamList,
  Name
>;
export type DocumentsScreenProps<Name extends keyof DocumentsStackParamList> = TabStackScreenProps<
  DocumentsStackParamList,
  Name
>;
export type PaymentsScreenProps<Name extends keyof PaymentsStackParamList> = TabStackScreenProps<
  PaymentsStackParamList,
  Name
>;
export type ProfileScreenProps<Name extends keyof ProfileStackParamList> = TabStackScreenProps<
  ProfileStackParamList,
  Name
>;
