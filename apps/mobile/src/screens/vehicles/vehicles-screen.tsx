import { fitOf, type Vehicle } from '@urjapath/domain/vehicles';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Footer } from '@/components/footer';
import { Icon } from '@/components/icon';
import { ItemRow } from '@/components/item-row';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { Row } from '@/components/stack';
import { StatusPill } from '@/components/status-pill';
import { packName, vehicleItem } from '@/components/vehicle-words';
import { useOwnVehicles } from '@/hooks/use-vehicles';
import type { ScreenProps } from '@/types/navigation';

function VehicleCard({ vehicle, onPress }: { vehicle: Vehicle; onPress: () => void }) {
  const { t } = useTranslation();
  const { plugs, fuels, packType } = fitOf(vehicle);
  const takes = [
    ...plugs.map((plug) => t(`plugs.${plug}`)),
    ...fuels.map((fuel) => t(`fuels.${fuel}`)),
    ...(packType ? [packName(packType)] : []),
  ];
  return (
    <Card onPress={onPress}>
      <ItemRow {...vehicleItem(vehicle)}>
        <Icon name="chevron-forward" size={18} color="quiet" />
      </ItemRow>
      <Row wrap>
        {takes.map((label) => (
          <StatusPill key={label} tone="grey" label={label} />
        ))}
      </Row>
    </Card>
  );
}

export function VehiclesScreen({ navigation }: ScreenProps<'Vehicles'>) {
  const { t } = useTranslation();
  const vehicles = useOwnVehicles();
  return (
    <Page
      title={t('vehicles.title')}
      inset
      stale={vehicles.stale}
      footer={
        <Footer>
          <Button
            icon="add"
            label={t('vehicles.add')}
            onPress={() => navigation.navigate('Vehicle')}
          />
        </Footer>
      }
    >
      <QueryView
        query={vehicles}
        skeletons={2}
        empty={{ drawing: 'vehicle', title: t('vehicles.none'), message: t('vehicles.why') }}
      >
        {(all) =>
          all.map((vehicle) => (
            <VehicleCard
              key={vehicle.id}
              vehicle={vehicle}
              onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })}
            />
          ))
        }
      </QueryView>
    </Page>
  );
}
