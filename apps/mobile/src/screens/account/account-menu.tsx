import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/icon';
import { MenuGroup } from '@/components/menu-group';
import { MenuRow } from '@/components/menu-row';
import { useFlags } from '@/hooks/use-flags';
import { useUser } from '@/hooks/use-user';
import { menus, type MenuName } from './menu';

const icons: Record<MenuName, IconName> = {
  driving: 'speedometer-outline',
  services: 'grid-outline',
  money: 'cash-outline',
  settings: 'settings-outline',
  help: 'help-buoy-outline',
};

/** `children` are rows that come before the listed entries. */
export function AccountMenu({ name, children }: { name: MenuName; children?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { isOn } = useFlags();
  const shown = menus[name].filter(
    ({ flag, role, guests }) =>
      (user || guests) && (!flag || isOn(flag)) && (!role || user?.roles.includes(role)),
  );
  return (
    <MenuGroup icon={icons[name]} title={t(`account.menus.${name}`)}>
      {children}
      {shown.map(({ route, icon, tone, title, detail }) => (
        <MenuRow
          key={route}
          icon={icon}
          tone={tone}
          title={t(title)}
          detail={t(detail)}
          onPress={() => navigation.dispatch(CommonActions.navigate(route))}
        />
      ))}
    </MenuGroup>
  );
}
