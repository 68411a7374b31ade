import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ChoiceRow } from '@/components/choice-row';
import { Note } from '@/components/note';
import { Stack } from '@/components/stack';
import { vehicleItem } from '@/components/vehicle-words';
import type { Vehicles } from '@/hooks/use-vehicles';

interface Props {
  vehicles: Vehicles;
  onChoose: (vehicleId: string) => void;
}

/** For a saved trip whose vehicle is gone. Nothing is preselected: another may have a tenth of its range. */
export function VehicleQuestion({ vehicles: { data = [], fits }, onChoose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack gap="sm">
      <Note tone="amber" message={t('trips.saved.vehicleGone')} />
      <Stack gap="sm" role="radiogroup" aria-label={t('vehicles.choose')}>
        {data.filter(fits).map((vehicle) => (
          <ChoiceRow
            key={vehicle.id}
            {...vehicleItem(vehicle)}
            selected={false}
            onPress={() => onChoose(vehicle.id)}
          />
        ))}
      </Stack>
      <Button
        kind="outline"
        icon="add"
        label={t('vehicles.add')}
        onPress={() => navigation.navigate('Vehicle')}
      />
    </Stack>
  );
}
