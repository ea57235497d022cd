import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DeleteAccountScreen } from '../features/account/DeleteAccountScreen';
import { SignInScreen } from '../features/account/SignInScreen';
import { AlertsScreen } from '../features/alerts/AlertsScreen';
import { CouncilSessionScreen } from '../features/analysis/CouncilSessionScreen';
import { NewCouncilScreen } from '../features/analysis/NewCouncilScreen';
import { QuickScanScreen } from '../features/analysis/QuickScanScreen';
import { ChartScreen } from '../features/chart/ChartScreen';
import { BlockedAuthorsScreen } from '../features/community/BlockedAuthorsScreen';
import { PublishReportScreen } from '../features/community/PublishReportScreen';
import { ReportScreen } from '../features/community/ReportScreen';
import { NewsDetailScreen } from '../features/news/NewsDetailScreen';
import { NewsSourceScreen } from '../features/news/NewsSourceScreen';
import { AssetProfileScreen } from '../features/profile/AssetProfileScreen';
import { SearchScreen } from '../features/search/SearchScreen';
import { ChartDefaultsScreen } from '../features/settings/ChartDefaultsScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { WalletScreen } from '../features/wallet/WalletScreen';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

/** The iOS back swipe would compete with panning the chart. */
const CHART_OPTIONS: NativeStackNavigationOptions = { orientation: 'default', gestureEnabled: false };

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, orientation: 'portrait_up' }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="AssetProfile" component={AssetProfileScreen} />
      <Stack.Screen name="Chart" component={ChartScreen} options={CHART_OPTIONS} />
      <Stack.Screen name="NewsDetail" component={NewsDetailScreen} />
      <Stack.Screen name="NewsSource" component={NewsSourceScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ChartDefaults" component={ChartDefaultsScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Alerts" component={AlertsScreen} />
      <Stack.Screen name="Wallet" component={WalletScreen} />
      <Stack.Screen name="QuickScan" component={QuickScanScreen} />
      <Stack.Screen name="NewCouncil" component={NewCouncilScreen} />
      <Stack.Screen name="CouncilSession" component={CouncilSessionScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="PublishReport" component={PublishReportScreen} />
      <Stack.Screen name="BlockedAuthors" component={BlockedAuthorsScreen} />
    </Stack.Navigator>
  );
}
