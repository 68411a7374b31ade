import type { LinkingOptions } from '@react-navigation/native';
import { SECOND } from '@urjapath/domain/time';
import { Linking } from 'react-native';
import { within } from '@/services/within';
import type { Route, StackParamList } from './types';

/** React Navigation's default is 150 ms, which a slow phone can exceed at launch. */
const INITIAL_URL_TIMEOUT = 2 * SECOND;

/**
 * Only a route that states a `link` can be opened from outside. Any other link, such as a
 * checkout's `urjapath://payment`, brings the app forward just as it was left.
 */
export function linksTo(routes: Route[]): LinkingOptions<StackParamList> {
  const linked = routes.flatMap(({ name, link }) => (link ? [[name, link] as const] : []));
  return {
    enabled: linked.length > 0,
    prefixes: ['urjapath://'],
    getInitialURL: () => within(INITIAL_URL_TIMEOUT, Linking.getInitialURL()).catch(() => null),
    config: { initialRouteName: 'Tabs', screens: Object.fromEntries(linked) },
    // Links only lead in. A screen's parameters, such as a guest's purchase id, never go out.
    getPathFromState: () => '/',
  };
}
