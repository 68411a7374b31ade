import type { Purchase } from '@urjapath/domain/purchases';
import { canAssignVehicle } from '@urjapath/domain/spending';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/choice-row';
import { MenuGroup } from '@/components/menu-group';
import { MenuRow } from '@/components/menu-row';
import { Stack } from '@/components/stack';
import { TaskSheet } from '@/components/task-sheet';
import { vehicleItem, vehicleName } from '@/components/vehicle-words';
import { useAction } from '@/hooks/use-action';
import { useOwnVehicles } from '@/hooks/use-vehicles';

/** Lets a driver count a past order of their own under one of their vehicles. */
export function AssignVehicle({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const vehicles = useOwnVehicles().data ?? [];
  const task = useAction('invoice.assignVehicle', { refreshes: ['fleet.months'] });
  const [isOpen, setOpen] = useState(false);
  const [vehicleId, setVehicleId] = useState<string>();
  const hasAlternative = vehicles.some(({ id }) => id !== purchase.vehicle?.id);
  if (!canAssignVehicle(purchase) || !hasAlternative) return null;

  async function saveVehicle() {
    if (!vehicleId) return;
    const outcome = await task.run({ purchaseId: purchase.id, vehicleId });
    if ('result' in outcome) setOpen(false);
  }

  return (
    <>
      <MenuGroup>
        <MenuRow
          icon="car-outline"
          title={t('receipt.assignVehicle')}
          detail={purchase.vehicle ? vehicleName(purchase.vehicle) : t('spending.noVehicle')}
          onPress={() => setOpen(true)}
        />
      </MenuGroup>
      <TaskSheet
        open={isOpen}
        title={t('receipt.assignVehicle')}
        task={task}
        confirm={{
          label: t('fleets.save'),
          disabled: !vehicleId,
          onPress: () => void saveVehicle(),
        }}
        onClose={() => setOpen(false)}
      >
        <Stack gap="sm" role="radiogroup" aria-label={t('vehicles.choose')}>
          {vehicles.map((vehicle) => (
            <ChoiceRow
              key={vehicle.id}
              {...vehicleItem(vehicle)}
              selected={vehicle.id === (vehicleId ?? purchase.vehicle?.id)}
              onPress={() => setVehicleId(vehicle.id)}
            />
          ))}
        </Stack>
      </TaskSheet>
    </>
  );
}
