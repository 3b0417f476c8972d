import { Tabs } from 'expo-router/js-tabs';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing, typography, useTheme } from '../../shared/theme';
import { useExpiringItems } from '../inventory/item-queries';

const TABS = [
  { name: 'index', title: 'Inventory', Icon: Refrigerator },
  { name: 'expiring', title: 'Expiring Soon', Icon: Clock },
  { name: 'recipes', title: 'Recipes', Icon: ChefHat },
  { name: 'shopping', title: 'Shopping', Icon: ShoppingBasket },
  { name: 'household', title: 'Household', Icon: House },
];
const MAX_BADGE_COUNT = 99;

export function TabsLayout(): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const expiringCount = useExpiringItems().rows.length;
  const expiringOptions = expiringCount > 0 && {
    tabBarBadge: expiringCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : expiringCount,
    tabBarAccessibilityLabel: `Expiring Soon, ${expiringCount}`,
  };

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarLabelPosition: 'below-icon',
        // Five labels fill the width of a small phone, so they cannot scale.
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: sizes.tabBar + insets.bottom },
        tabBarItemStyle: styles.tab,
        tabBarLabelStyle: typography.tab,
        tabBarBadgeStyle: styles.badge,
      }}
    >
      {TABS.map(({ name, title, Icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ color }) => <Icon size={sizes.icon} color={color} />,
            ...(name === 'expiring' && expiringOptions),
          }}
        />
      ))}
    </Tabs>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Widths follow the labels, because equal widths would cut "Expiring Soon".
  tab: { flex: undefined, flexGrow: 1, flexShrink: 1, flexBasis: 'auto' },
  badge: {
    end: -spacing.sm,
    color: colors.surface,
    fontFamily: typography.badge.fontFamily,
    fontSize: typography.tab.fontSize,
  },
}));
