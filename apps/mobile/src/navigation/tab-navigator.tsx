import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Deferred } from '@/components/deferred';
import { TabBar, type Tab } from '@/components/tab-bar';
import type { TabName, TabParams } from '@/types/navigation';
import { aboveTabBar } from './slots';
import { tabRoutes } from './tabs';
import { renderVersionGate } from './version-gate';

/** Scan has a button in the bar, but opens over the tabs. */
type BarItem = TabName | 'Scan';

const items: BarItem[] = ['Map', 'Trips', 'Scan', 'Orders', 'Account'];

const icons: Record<BarItem, Tab['icon']> = {
  Map: 'map',
  Trips: 'navigate',
  Scan: 'qr-code',
  Orders: 'receipt',
  Account: 'person',
};

const Tabs = createBottomTabNavigator<TabParams>();

function ActivityBars() {
  return aboveTabBar.map((Accessory, index) => <Accessory key={index} />);
}

function Bar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const tabs = items.map((key) => ({
    key,
    label: t(`tabs.${key}`),
    icon: icons[key],
    raised: key === 'Scan',
  }));

  function select(name: BarItem) {
    // Lists listen for this, to scroll back to their top.
    const target = state.routes.find((route) => route.name === name)?.key;
    if (target) navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <TabBar
      tabs={tabs}
      current={state.routeNames[state.index] ?? ''}
      onSelect={select}
      accessory={
        <Deferred>
          <ActivityBars />
        </Deferred>
      }
    />
  );
}

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <Bar {...props} />}
      screenLayout={renderVersionGate}
      screenOptions={{ headerShown: false }}
    >
      {items.map((name) => {
        if (name === 'Scan') return null;
        return <Tabs.Screen key={name} name={name} getComponent={tabRoutes[name].getComponent} />;
      })}
    </Tabs.Navigator>
  );
}
