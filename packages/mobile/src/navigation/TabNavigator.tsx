import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CouncilScreen } from '../features/analysis/CouncilScreen';
import { MarketsScreen } from '../features/markets/MarketsScreen';
import { NewsScreen } from '../features/news/NewsScreen';
import { TodayScreen } from '../features/today/TodayScreen';
import { WatchlistScreen } from '../features/watchlist/WatchlistScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="News" component={NewsScreen} />
      <Tab.Screen name="Council" component={CouncilScreen} />
      <Tab.Screen name="Markets" component={MarketsScreen} />
      <Tab.Screen name="Watchlist" component={WatchlistScreen} />
    </Tab.Navigator>
  );
}
