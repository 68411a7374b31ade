import type { LinkingOptions } from '@react-navigation/native';
import type { Route, StackParamList } from './types';

/**
 * Only a route that states a `link` can be opened from outside. Any other link, such as a
 * checkout's `urjapath://payment`, brings the app forward just as it was left.
 */
export function linksTo(routes: Route[]): LinkingOptions<StackParamList> {
  const linked = routes.flatMap(({ name, link }) => (link ? [[name, link] as const] : []));
  return {
    enabled: linked.length > 0,
    prefixes: ['urjapath://'],
    config: { initialRouteName: 'Tabs', screens: Object.fromEntries(linked) },
    // Links only lead in. A screen's parameters, such as a guest's purchase id, never go out.
    getPathFromState: () => '/',
  };
}
