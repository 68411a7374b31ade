import { businessOutline, chevronDownOutline, logOutOutline, menuOutline } from 'ionicons/icons';
import { Suspense, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink, Outlet, useLocation } from 'react-router-dom';
import { Badge } from '../components/badge';
import { Button, IconButton } from '../components/button';
import { Icon } from '../components/icon';
import { Logo } from '../components/layout';
import { Modal } from '../components/modal';
import { OperatorPicker } from '../components/pickers';
import { LoadingState } from '../components/query-state';
import { hasPrivilege, useStaff, type OperatorRef } from '../hooks/staff';
import { confirmDiscard, hasUnsavedPage, useUnsavedChangesGuard } from '../hooks/unsaved-changes';
import { signOutUser } from '../services/auth';
import { navigationGroups } from './navigation';

function Navigation({ onNavigate }: { onNavigate?(): void }) {
  const { t } = useTranslation();
  const { role } = useStaff();
  const { pathname } = useLocation();
  const navRef = useRef<HTMLElement>(null);
  // An admin's menu is taller than a laptop's screen.
  useEffect(() => {
    navRef.current?.querySelector('[aria-current=page]')?.scrollIntoView({ block: 'nearest' });
  }, [pathname]);
  const groups = navigationGroups
    .map(({ name, pages }) => ({
      name,
      pages: pages.filter((page) => hasPrivilege(role, page.minimumRole)),
    }))
    .filter(({ pages }) => pages.length > 0);
  return (
    <nav ref={navRef} className="space-y-4">
      {groups.map((group) => (
        <div key={group.name} className="space-y-0.5">
          <p className="caption px-3 py-1">{t(`shell.groups.${group.name}`)}</p>
          {group.pages.map(({ name, path, icon }) => (
            <NavLink
              key={path}
              to={path}
              onClick={onNavigate}
              className="flex min-h-12 items-center gap-3 rounded-xl px-3 font-medium hover:bg-grey-wash aria-[current=page]:bg-green-wash aria-[current=page]:font-semibold aria-[current=page]:text-green-ink lg:min-h-10"
            >
              <Icon icon={icon} />
              {t(`${name}.title`)}
            </NavLink>
          ))}
        </div>
      ))}
    </nav>
  );
}

function OperatorFilter() {
  const { t } = useTranslation();
  const { role, operator, selectOperator } = useStaff();
  const [isOpen, setIsOpen] = useState(false);
  if (role !== 'admin')
    return <p className="truncate font-semibold text-heading">{operator?.name}</p>;

  function handleSelect(selected: OperatorRef | null): void {
    if (hasUnsavedPage() && !confirmDiscard()) return;
    selectOperator(selected);
    setIsOpen(false);
  }

  return (
    <>
      <Button
        icon={businessOutline}
        aria-haspopup="dialog"
        onClick={() => setIsOpen(true)}
        className="max-w-full"
      >
        <span className="truncate">{operator?.name ?? t('shell.allOperators')}</span>
        <Icon icon={chevronDownOutline} className="text-quiet" />
      </Button>
      {isOpen && (
        <Modal title={t('shell.chooseOperator')} onClose={() => setIsOpen(false)}>
          <Button className="w-full" onClick={() => handleSelect(null)}>
            {t('shell.allOperators')}
          </Button>
          <OperatorPicker onSelect={handleSelect} />
        </Modal>
      )}
    </>
  );
}

export function Shell({ login }: { login: string }) {
  const { t } = useTranslation();
  const { role } = useStaff();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = () => setIsMenuOpen(false);
  useUnsavedChangesGuard();
  return (
    <>
      <header className="sticky top-0 z-20 flex h-14 items-center border-b bg-card px-1 lg:px-5 print:hidden">
        <div className="flex lg:hidden">
          <IconButton
            icon={menuOutline}
            label={t('shell.menu')}
            onClick={() => setIsMenuOpen(true)}
          />
        </div>
        <div className="shrink-0 lg:w-58">
          <Logo />
        </div>
        <div className="min-w-0 max-lg:hidden">
          <OperatorFilter />
        </div>
        <div className="ml-auto flex items-center sm:gap-3">
          <span className="text-quiet max-sm:hidden">{login}</span>
          <Badge tone="green">{t(`terms.roles.${role}`)}</Badge>
          <IconButton icon={logOutOutline} label={t('shell.signOut')} onClick={signOutUser} />
        </div>
      </header>
      <aside className="fixed top-14 bottom-0 w-57 overflow-y-auto border-r bg-card p-3 max-lg:hidden print:hidden">
        <Navigation />
      </aside>
      {isMenuOpen && (
        <Modal placement="left" title={t('shell.menu')} onClose={closeMenu}>
          <OperatorFilter />
          <Navigation onNavigate={closeMenu} />
        </Modal>
      )}
      <main className="lg:pl-57 print:pl-0">
        <div className="mx-auto max-w-310 p-4 lg:p-6 print:p-0">
          <Suspense fallback={<LoadingState />}>
            <Outlet />
          </Suspense>
        </div>
      </main>
    </>
  );
}
