import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import Dices from 'lucide-react-native/icons/dices';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '../../../components/ui/layout/TabBar';
import { HIDDEN_TAB_BAR } from '../../../hooks/useHiddenTabBar';

const TABS = [
  { route: 'index', label: 'tabs.vault', icon: Wallet },
  { route: 'generator', label: 'tabs.generator', icon: Dices },
  { route: 'analysis', label: 'tabs.analysis', icon: ShieldCheck },
  { route: 'settings', label: 'tabs.settings', icon: Settings },
] as const;

export default function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <RouterTabBar {...props} />}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}

function RouterTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const current = state.routes[state.index];
  if (current && descriptors[current.key]?.options.tabBarStyle === HIDDEN_TAB_BAR) return null;

  const tabs = TABS.map(({ route, label, icon }) => ({
    key: route,
    label: t(label),
    icon,
    selected: current?.name === route,
    // Without its parameters, the list on a tablet would close the entry beside it.
    onPress: () =>
      navigation.navigate(route, state.routes.find(({ name }) => name === route)?.params),
  }));
  return <TabBar tabs={tabs} />;
}
