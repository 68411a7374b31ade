import { useNavigation } from '@react-navigation/native';
import {
  calculateAvailableCredit,
  calculateOverdue,
  getCreditStatus,
  type Fleet,
} from '@urjapath/domain/fleets';
import { formatRupees } from '@urjapath/domain/money';
import { fleetPolicy } from '@urjapath/domain/policy';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FactRows } from '@/components/fact-rows';
import { Note } from '@/components/note';
import { useNow } from '@/hooks/use-now';

export function BalanceCard({ fleet }: { fleet: Fleet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { id: fleetId, owedPaise, creditLimitPaise } = fleet;
  const status = getCreditStatus(fleet, now);
  const overduePaise = calculateOverdue(fleet, now);

  if (status === 'active' && creditLimitPaise === 0 && owedPaise === 0) {
    return (
      <Note message={t('fleets.balance.noCredit')}>
        <Button
          kind="outline"
          small
          label={t('fleets.balance.askForCredit')}
          onPress={() => navigation.navigate('NewTicket', { category: 'payment' })}
        />
      </Note>
    );
  }
  return (
    <Card>
      {status !== 'active' && <Note tone="amber" message={t(`errors.fleet_${status}`)} />}
      <FactRows
        facts={[
          {
            label: t(owedPaise < 0 ? 'fleets.balance.surplus' : 'fleets.balance.owed'),
            value: formatRupees(Math.abs(owedPaise)),
          },
          {
            label: t('fleets.balance.overdue'),
            value: overduePaise > 0 ? formatRupees(overduePaise) : null,
            color: 'red',
          },
          {
            label: t('fleets.balance.available'),
            value: formatRupees(status === 'active' ? calculateAvailableCredit(fleet) : 0),
          },
          { label: t('fleets.balance.limit'), value: formatRupees(creditLimitPaise) },
        ]}
      />
      {owedPaise >= fleetPolicy.minPaymentPaise && (
        <Button
          kind="outline"
          small
          label={t('fleets.balance.repay')}
          onPress={() => navigation.navigate('FleetRepay', { fleetId })}
        />
      )}
    </Card>
  );
}
