import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Today: undefined;
  News: undefined;
  Council: { section?: 'sessions' | 'community' } | undefined;
  Markets: undefined;
  Watchlist: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  AssetProfile: { symbol: string };
  Chart: { symbol: string };
  NewsDetail: { id: string };
  NewsSource: { url: string; title: string };
  SignIn: undefined;
  Settings: undefined;
  ChartDefaults: undefined;
  DeleteAccount: undefined;
  Alerts: undefined;
  Wallet: undefined;
  QuickScan: { runId: string };
  NewCouncil: { symbol?: string } | undefined;
  CouncilSession: { runId: string };
  Report: { reportId: string };
  PublishReport: { runId: string };
  BlockedAuthors: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` from it.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackParamList {}
  }
}
