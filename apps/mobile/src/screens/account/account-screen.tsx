import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { LegalNotice } from '@/components/legal-notice';
import { Page } from '@/components/page';
import { Text } from '@/components/text';
import { useUser } from '@/hooks/use-user';
import { AccountMenu } from './account-menu';
import { DeletionNotice } from './deletion-notice';
import { FleetNotices } from './fleet-notices';
import { GuestCard, IdentityCard } from './identity-card';
import { LanguageRow, ModeRow, ThemeRow } from './preference-rows';
import { SignOutButton } from './sign-out-button';

export function AccountScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const version = Constants.expoConfig?.version;
  return (
    <Page tab inset title={t('tabs.Account')} subtitle={t('account.subtitle')}>
      {user ? <IdentityCard user={user} /> : <GuestCard />}
      <DeletionNotice />
      <FleetNotices />
      <AccountMenu name="driving" />
      <AccountMenu name="services" />
      <AccountMenu name="money" />
      <AccountMenu name="settings">
        <LanguageRow />
        <ModeRow />
        <ThemeRow />
      </AccountMenu>
      <AccountMenu name="help" />
      {user && <SignOutButton />}
      <LegalNotice context="account" />
      {!!version && (
        <Text variant="note" color="quiet" center>
          {t('account.version', { version })}
        </Text>
      )}
    </Page>
  );
}
