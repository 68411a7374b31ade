import type { LinkingOptions } from '@react-navigation/native';
import { SECOND } from '@urjapath/domain/time';
import { Linking } from 'react-native';
import { within } from '@/services/within';
import type { StackParams } from '@/types/navigation';
import { routeNames, routes } from './routes';

/** React Navigation's default is 150 ms, which a slow phone can exceed at launch. */
const INITIAL_URL_TIMEOUT = 2 * SECOND;

const linkPaths = routeNames.flatMap((name) => {
  const { link } = routes[name];
  return link ? [[name, link] as const] : [];
});

/**
 * Only a route that states a `link` can be opened from outside. Any other link, such as a
 * checkout's `urjapath://payment`, brings the app forward just as it was left.
 */
export const linking: LinkingOptions<StackParams> = {
  prefixes: ['urjapath://'],
  getInitialURL: () => within(INITIAL_URL_TIMEOUT, Linking.getInitialURL()).catch(() => null),
  config: { initialRouteName: 'Tabs', screens: Object.fromEntries(linkPaths) },
  // Links only lead in. A screen's parameters, such as a guest's purchase id, never go out.
  getPathFromState: () => '/',
};
