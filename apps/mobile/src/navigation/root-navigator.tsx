import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useFlags } from '@/hooks/use-flags';
import { useUser } from '@/hooks/use-user';
import { useTheme } from '@/theme';
import { linksTo } from './links';
import { routes } from './routes';
import { companions } from './slots';
import { TabNavigator } from './tab-navigator';
import type { Route, RouteName, StackParamList } from './types';

export interface AppProps {
  /** A screen to start on, over the tabs. */
  opening?: RouteName;
}

const Stack = createNativeStackNavigator<StackParamList>();
const linking = linksTo(routes);

function screenFor<Name extends RouteName>({ name, component, options }: Route<Name>) {
  return <Stack.Screen<Name> key={name} name={name} component={component} options={options} />;
}

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [scheme, colors.page]);
}

export function RootNavigator({ opening }: AppProps) {
  const theme = useNavigationTheme();
  const { reducedMotion } = useTheme();
  const { isOn } = useFlags();
  const user = useUser();
  const [ready, setReady] = useState(false);
  const reachable = routes.filter(
    ({ flag, role }) => (!flag || isOn(flag)) && (!role || user?.roles.includes(role)),
  );

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      initialState={opening && { routes: [{ name: 'Tabs' }, { name: opening }] }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: reducedMotion ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {reachable.map(screenFor)}
      </Stack.Navigator>
      {ready && companions.map((Companion, index) => <Companion key={index} />)}
    </NavigationContainer>
  );
}
