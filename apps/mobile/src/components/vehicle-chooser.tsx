import { useNavigation } from '@react-navigation/native';
import type { Vehicle } from '@urjapath/domain/vehicles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SHEET_ROWS, useListFilter } from '@/hooks/use-list-filter';
import type { Vehicles } from '@/hooks/use-vehicles';
import { describeFailure, joinFacts } from '@/i18n';
import { Button } from './button';
import { Card } from './card';
import { ChoiceRow } from './choice-row';
import { ItemRow } from './item-row';
import { ListFilter } from './list-filter';
import { Note } from './note';
import { Sheet } from './sheet';
import { CardSkeletons } from './skeleton';
import { Stack } from './stack';
import { Text } from './text';
import { vehicleItem } from './vehicle-words';

/** Shows the chosen vehicle. A tap offers the others, and a way to add one. */
export function VehicleChooser({ vehicles }: { vehicles: Vehicles }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const { data, error, chosen, fits, choose } = vehicles;
  const filter = useListFilter(data ?? [], ({ label, plate }) => label + plate);

  function describeVehicle(vehicle: Vehicle) {
    const item = vehicleItem(vehicle);
    return { ...item, detail: joinFacts([item.detail, vehicles.getFleetName(vehicle)]) };
  }

  if (error) {
    return (
      <Note tone="amber" message={describeFailure(error)}>
        <Button kind="outline" small label={t('components.retry')} onPress={vehicles.retry} />
      </Note>
    );
  }
  if (!data) return <CardSkeletons count={1} />;

  function add() {
    setOpen(false);
    navigation.navigate('Vehicle');
  }

  const addButton = <Button kind="outline" icon="add" label={t('vehicles.add')} onPress={add} />;
  if (!chosen) {
    return (
      <Note tone="amber" message={t(data.length > 0 ? 'vehicles.noneFits' : 'vehicles.why')}>
        {addButton}
      </Note>
    );
  }

  return (
    <>
      <Card label={t('vehicles.changeFrom', { label: chosen.label })} onPress={() => setOpen(true)}>
        <ItemRow {...describeVehicle(chosen)}>
          <Text bold color="green">
            {t('vehicles.change')}
          </Text>
        </ItemRow>
      </Card>
      <Sheet
        open={open}
        title={t('vehicles.choose')}
        footer={addButton}
        onClose={() => setOpen(false)}
      >
        <ListFilter filter={filter} />
        <Stack gap="sm" role="radiogroup" aria-label={t('vehicles.choose')}>
          {filter.matches.slice(0, MAX_SHEET_ROWS).map((vehicle) => (
            <ChoiceRow
              key={vehicle.id}
              {...describeVehicle(vehicle)}
              {...(!fits(vehicle) && { disabled: true, detail: t('vehicles.doesNotFit') })}
              selected={vehicle.id === chosen.id}
              onPress={() => {
                choose(vehicle.id);
                setOpen(false);
              }}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
