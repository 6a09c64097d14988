import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters/adapters_context';
import { Icon } from '@/presentation/components/icon';
import { Text } from '@/presentation/components/text';
import { Touchable } from '@/presentation/components/touchable';
import type { TabRoutes } from '@/presentation/navigation/route_types';
import { RADIUS, SPACING } from '@/presentation/theme/metrics';
import { createStylesHook, useTheme } from '@/presentation/theme/theme';

const TABS = {
  Home: { labelKey: 'home', icon: 'home-outline', selectedIcon: 'home' },
  Catalogue: { labelKey: 'catalogue', icon: 'book-open-outline', selectedIcon: 'book-open' },
  Family: { labelKey: 'family', icon: 'account-group-outline', selectedIcon: 'account-group' },
  Settings: { labelKey: 'settings', icon: 'cog-outline', selectedIcon: 'cog' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { labelKey, icon, selectedIcon } = TABS[route.name as keyof TabRoutes];
        const label = t(`common.tabs.${labelKey}`);
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={label}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => {
              haptics.play('light');
              navigation.navigate(route.name);
            }}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={isSelected ? selectedIcon : icon} size={24} color={colors.onHeader} />
            </View>
            <Text
              variant="caption"
              color="onHeader"
              weight={isSelected ? 'semibold' : 'regular'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.header, paddingHorizontal: SPACING.xs },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '20%',
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.sm,
    paddingBottom: 6,
  },
  indicator: { borderRadius: RADIUS.pill, paddingHorizontal: SPACING.lg, paddingVertical: 3 },
  selectedIndicator: { backgroundColor: colors.headerHighlight },
}));
