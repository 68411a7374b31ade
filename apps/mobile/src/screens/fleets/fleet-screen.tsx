import { useNavigation } from '@react-navigation/native';
import { calculateReportTotal, type Fleet } from '@urjapath/domain/fleets';
import { formatRupees } from '@urjapath/domain/money';
import { monthOf } from '@urjapath/domain/spending';
import { istDate } from '@urjapath/domain/time';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FactRows } from '@/components/fact-rows';
import { FeatureCard } from '@/components/feature-card';
import { MenuGroup } from '@/components/menu-group';
import { MenuRow } from '@/components/menu-row';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { SectionHeading } from '@/components/section-heading';
import { Stack } from '@/components/stack';
import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';
import { useNow } from '@/hooks/use-now';
import type { ScreenProps } from '@/types/navigation';
import { BalanceCard } from './balance-card';
import { FleetOrderCard } from './order-card';
import { useFleet, useFleetOrders, useMembers, useMembership, useReport } from './use-fleet';

const MAX_LISTED_ORDERS = 3;

const menuEntries = [
  { route: 'FleetMembers', icon: 'people-outline', tone: 'green', title: 'fleets.members.title' },
  { route: 'FleetVehicles', icon: 'car-outline', tone: 'blue', title: 'vehicles.title' },
  { route: 'FleetOrders', icon: 'receipt-outline', tone: 'amber', title: 'fleets.orders.title' },
  { route: 'FleetReport', icon: 'bar-chart-outline', tone: 'green', title: 'fleets.report.title' },
  {
    route: 'FleetStatement',
    icon: 'document-text-outline',
    tone: 'blue',
    title: 'fleets.statement.title',
  },
  {
    route: 'FleetSettings',
    icon: 'settings-outline',
    tone: 'grey',
    title: 'fleets.settings.title',
  },
] as const;

function SpendCard({ fleet }: { fleet: Fleet }) {
  const { t } = useTranslation();
  const now = useNow();
  const report = useReport(fleet.id, monthOf(now));
  if (report.data === undefined) return <QueryView query={report} skeletons={1} />;
  return (
    <FeatureCard>
      <Stack gap="none" role="group" aria-label={t('fleets.live.today')}>
        <Text>{t('fleets.live.today')}</Text>
        <Text variant="hero">{formatRupees(report.data?.days[istDate(now)] ?? 0)}</Text>
      </Stack>
      <FactRows
        facts={[
          { label: t('fleets.live.month'), value: formatRupees(calculateReportTotal(report.data)) },
          {
            label: t('fleets.live.reserved'),
            value: fleet.reservedPaise > 0 ? formatRupees(fleet.reservedPaise) : null,
          },
        ]}
      />
    </FeatureCard>
  );
}

function LiveOrders({ fleetId }: { fleetId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const members = useMembers(fleetId);
  const requested = useFleetOrders(fleetId, 'requested').data ?? [];
  const running = useFleetOrders(fleetId, 'running').data ?? [];
  return (
    <>
      {requested.length > 0 && (
        <SectionHeading icon="hand-left-outline" title={t('fleets.live.requested')} />
      )}
      {requested.map((order) => (
        <FleetOrderCard key={order.id} order={order} members={members} />
      ))}
      {running.length > 0 && (
        <SectionHeading icon="flash-outline" title={t('fleets.live.running')} />
      )}
      {running.slice(0, MAX_LISTED_ORDERS).map((order) => (
        <FleetOrderCard key={order.id} order={order} members={members} />
      ))}
      {running.length > MAX_LISTED_ORDERS && (
        <Button
          kind="outline"
          label={t('orders.more')}
          onPress={() => navigation.navigate('FleetOrders', { fleetId, list: 'open' })}
        />
      )}
    </>
  );
}

function FleetMenu({ fleetId }: { fleetId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useMembership(fleetId)?.role === 'owner';
  const flagged = useFleetOrders(fleetId, 'flagged');
  const entries = menuEntries.filter(({ route }) => isOwner || route !== 'FleetSettings');
  return (
    <MenuGroup>
      {!!flagged.data?.length && (
        <MenuRow
          icon="flag-outline"
          tone="red"
          title={t('fleets.orders.flagged')}
          trailing={
            <StatusPill tone="red" label={`${flagged.data.length}${flagged.hasMore ? '+' : ''}`} />
          }
          onPress={() => navigation.navigate('FleetOrders', { fleetId, list: 'flagged' })}
        />
      )}
      {entries.map(({ route, title, ...appearance }) => (
        <MenuRow
          key={route}
          {...appearance}
          title={t(title)}
          onPress={() => navigation.navigate(route, { fleetId })}
        />
      ))}
    </MenuGroup>
  );
}

export function FleetScreen({ route }: ScreenProps<'Fleet'>) {
  const { t } = useTranslation();
  const { fleetId } = route.params;
  const query = useFleet(fleetId);
  return (
    <Page inset title={query.data?.billing.name ?? t('fleets.title')} stale={query.stale}>
      <QueryView query={query} skeletons={3}>
        {(fleet) => (
          <>
            <SpendCard fleet={fleet} />
            <LiveOrders fleetId={fleetId} />
            <BalanceCard fleet={fleet} />
            <FleetMenu fleetId={fleetId} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
