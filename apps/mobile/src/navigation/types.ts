import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Role } from '@urjapath/domain/access';
import type { FlagName } from '@urjapath/domain/flags';
import type { ComponentType } from 'react';

export type TabName = 'Map' | 'Trips' | 'Orders' | 'Account';

export type TabParams = Record<TabName, undefined>;

/** Each flow adds its screens to this interface, in its own routes.ts. */
export interface StackParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

export type RouteName = keyof StackParams;

/** React Navigation needs a type rather than an interface. */
export type StackParamList = { [Name in RouteName]: StackParams[Name] };

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<StackParamList, Name>;

interface RouteTo<Name extends RouteName> {
  name: Name;
  component: ComponentType<ScreenProps<Name>>;
  options?: NativeStackNavigationOptions;
  /** The route exists only while this platform flag is on. */
  flag?: FlagName;
  /** The route exists only for a user with this role. */
  role?: Role;
  /** The path below `urjapath://` that opens it, such as `charger/:code`. */
  link?: string;
}

export type Route<Name extends RouteName = RouteName> = { [Each in Name]: RouteTo<Each> }[Name];

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- As above.
    interface RootParamList extends StackParamList {}
  }
}
