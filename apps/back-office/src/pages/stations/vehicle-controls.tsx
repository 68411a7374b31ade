import type { InputOf } from '@urjapath/domain/requests';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badge';
import { ActionButton } from '../../forms/action';

export function VehicleStatusBadge({
  vehicle,
}: {
  vehicle: { taken: boolean; inService: boolean };
}) {
  const { t } = useTranslation();
  if (vehicle.taken) return <Badge tone="blue">{t('hubs.inUse')}</Badge>;
  if (vehicle.inService) return <Badge tone="green">{t('hubs.ready')}</Badge>;
  return <Badge tone="grey">{t('hubs.outOfService')}</Badge>;
}

export function RemoveVehicleButton({
  name,
  ...input
}: Omit<InputOf<'staff.hub.removeVehicle'>, 'reason'> & { name: string }) {
  const { t } = useTranslation();
  return (
    <ActionButton
      request="staff.hub.removeVehicle"
      isDestructive
      label={t('common.remove')}
      title={t('common.removeNamed', { name })}
      successMessage={t('common.removed')}
      defaultValues={input}
    />
  );
}
