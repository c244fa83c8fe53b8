import { Tabs } from 'expo-router/js-tabs';
import { t } from 'i18next';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import House from 'lucide-react-native/icons/house';
import Swords from 'lucide-react-native/icons/swords';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import { use, useMemo, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenDefaultsContext } from '../../ui/Screen.tsx';
import { colors, fonts } from '../../ui/theme.ts';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { routeName: 'index', textKey: 'hub', Icon: House },
  { routeName: 'events', textKey: 'events', Icon: Swords },
  { routeName: 'timers', textKey: 'timers', Icon: Timer },
  { routeName: 'stats', textKey: 'stats', Icon: ChartNoAxesColumn },
  { routeName: 'alliance', textKey: 'alliance', Icon: Users },
] as const;

export function TabsLayout(): ReactElement {
  const insets = useSafeAreaInsets();
  const allianceDefaults = use(ScreenDefaultsContext);
  const screenDefaults = useMemo(() => ({ ...allianceDefaults, hasTabBar: true }), [allianceDefaults]);
  return (
    <ScreenDefaultsContext value={screenDefaults}>
      <Tabs
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.accent,
          tabBarInactiveTintColor: colors.textMuted,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: { fontFamily: fonts.strong, fontSize: 11, lineHeight: 14 },
          tabBarStyle: {
            height: TAB_BAR_HEIGHT + insets.bottom,
            paddingTop: 2,
            backgroundColor: colors.background,
            borderTopColor: colors.border,
          },
        }}
      >
        {TABS.map(({ routeName, textKey, Icon }) => (
          <Tabs.Screen
            key={routeName}
            name={routeName}
            options={{
              title: t(`shell.tabs.${textKey}`),
              tabBarIcon: ({ focused }) => <Icon size={23} color={focused ? colors.accent : colors.textMuted} />,
            }}
          />
        ))}
      </Tabs>
    </ScreenDefaultsContext>
  );
}
