import { useNavigation } from '@react-navigation/native';
import { isManager } from '@urjapath/domain/fleets';
import { formatRupees } from '@urjapath/domain/money';
import type { Purchase } from '@urjapath/domain/purchases';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { useFleetMemberships } from '@/hooks/use-fleet-memberships';

/** Lets a manager who drives pay their own request. It draws nothing for anyone else. */
export function ManagerPayButton({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const managesFleet = useFleetMemberships().data?.some(
    ({ fleetId, role }) => fleetId === purchase.funding?.fleetId && isManager(role),
  );
  if (!managesFleet) return null;
  return (
    <Button
      label={t('payment.payAmount', { amount: formatRupees(purchase.quote.totalPaise) })}
      onPress={() => navigation.navigate('FleetOrder', { purchaseId: purchase.id })}
    />
  );
}
