import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { TabParamList } from './routes';

/** Returns the function that closes every stacked screen and shows a tab. */
export function useOpenTab(): <Name extends keyof TabParamList>(tab: Name, params?: TabParamList[Name]) => void {
  const navigation = useNavigation();
  return useCallback(
    (tab, params) => navigation.dispatch(StackActions.popTo('Tabs', { screen: tab, params })),
    [navigation],
  );
}
