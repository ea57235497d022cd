import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Star from 'lucide-react-native/icons/star';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { Icon, Text, Touchable, type IconSource } from '../ui';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconSource> = {
  Today: Sunrise,
  News: Newspaper,
  Council: MessagesSquare,
  Markets: ChartCandlestick,
  Watchlist: Star,
};

/** Five labels share 360 points. */
const MAX_LABEL_SCALE = 1.1;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const tab = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';

        function selectTab(): void {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            feedback="fade"
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon icon={TAB_ICONS[tab]} size={22} color={color} />
            <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {t(`tabs.${tab}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, height: 54 },
}));
