import { Tabs } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectPendingVisitors } from '@/features/card/model/visitors';
import { useAppSelector } from '@/lib/store/hooks';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { sizes, spacing } from '@/lib/theme/metrics';
import { useAppTheme } from '@/lib/theme/ThemeProvider';
import { typography } from '@/lib/theme/typography';
import { LineIcon } from '@/ui/graphics/LineIcon';

const TABS = [
  { route: 'index', name: 'home', icon: House },
  { route: 'assistant', name: 'assistant', icon: Sparkles },
  { route: 'contacts', name: 'contacts', icon: Users },
  { route: 'me', name: 'me', icon: IdCard },
] as const;

export function TabsLayout(): ReactElement {
  const { t } = useTranslation(['shell', 'card']);
  const { colors } = useAppTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const visitorCount = useAppSelector((state) => selectPendingVisitors(state).length);
  const visitorBadge = {
    tabBarBadge: visitorCount,
    tabBarAccessibilityLabel: t('card:visitors.tabLabel', { count: visitorCount }),
  };

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: styles.scene,
        tabBarActiveTintColor: colors.brand,
        tabBarInactiveTintColor: colors.mutedForeground,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.tiny,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: [styles.bar, { height: sizes.tabBar + insets.bottom }],
      }}
    >
      {TABS.map(({ route, name, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <LineIcon icon={icon} size="large" tone={focused ? 'brand' : 'mutedForeground'} />
            ),
            ...(name === 'me' && visitorCount > 0 && visitorBadge),
          }}
        />
      ))}
    </Tabs>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scene: { backgroundColor: colors.background },
  bar: { backgroundColor: colors.cardBackground, borderColor: colors.divider, elevation: 0 },
  badge: {
    top: -spacing.xs,
    end: -spacing.sm,
    fontFamily: typography.tiny.fontFamily,
    backgroundColor: colors.destructive,
    color: colors.destructiveForeground,
  },
}));
