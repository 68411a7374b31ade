import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useFlags } from '@/hooks/use-flags';
import { useUser } from '@/hooks/use-user';
import { useTheme } from '@/theme';
import type { RouteName, StackParams } from '@/types/navigation';
import { linking } from './links';
import { routeNames, routes } from './routes';
import { companions } from './slots';
import { renderVersionGate } from './version-gate';

interface Props {
  /** A screen to start on, over the tabs. */
  opening?: RouteName;
}

const Stack = createNativeStackNavigator<StackParams>();

function renderScreen<Name extends RouteName>(name: Name) {
  const { getComponent, options } = routes[name];
  return (
    <Stack.Screen<Name> key={name} name={name} getComponent={getComponent} options={options} />
  );
}

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [scheme, colors.page]);
}

export function RootNavigator({ opening }: Props) {
  const theme = useNavigationTheme();
  const { reducedMotion } = useTheme();
  const { isOn } = useFlags();
  const user = useUser();
  const [ready, setReady] = useState(false);
  const reachableNames = routeNames.filter((name) => {
    const { flag, role } = routes[name];
    return (!flag || isOn(flag)) && (!role || user?.roles.includes(role));
  });

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      initialState={opening && { routes: [{ name: 'Tabs' }, { name: opening }] }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        initialRouteName="Tabs"
        screenLayout={renderVersionGate}
        screenOptions={{ headerShown: false, animation: reducedMotion ? 'none' : 'default' }}
      >
        {reachableNames.map(renderScreen)}
      </Stack.Navigator>
      {ready && companions.map((Companion, index) => <Companion key={index} />)}
    </NavigationContainer>
  );
}
