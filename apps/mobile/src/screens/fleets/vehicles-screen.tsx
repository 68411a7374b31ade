import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CardList } from '@/components/card-list';
import { Footer } from '@/components/footer';
import { Icon } from '@/components/icon';
import { IconLine } from '@/components/icon-line';
import { ItemRow } from '@/components/item-row';
import { ListFilter } from '@/components/list-filter';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { Stack } from '@/components/stack';
import { vehicleItem } from '@/components/vehicle-words';
import { useListFilter } from '@/hooks/use-list-filter';
import type { ScreenProps } from '@/types/navigation';
import { formatAssignment, formatLimits } from './format';
import { useMembers, useVehicleRoster } from './use-fleet';

export function FleetVehiclesScreen({ navigation, route }: ScreenProps<'FleetVehicles'>) {
  const { t } = useTranslation();
  const { fleetId } = route.params;
  const vehicles = useVehicleRoster(fleetId);
  const members = useMembers(fleetId);
  const filter = useListFilter(vehicles.data ?? [], ({ label, plate }) => label + plate);
  const footer = (
    <Footer>
      <Button
        icon="add"
        label={t('vehicles.add')}
        onPress={() => navigation.navigate('FleetVehicle', { fleetId })}
      />
      <Button
        kind="link"
        label={t('fleets.import.title')}
        onPress={() => navigation.navigate('FleetImport', { fleetId })}
      />
    </Footer>
  );
  return (
    <Page inset scroll={false} title={t('vehicles.title')} stale={vehicles.stale} footer={footer}>
      <CardList
        data={filter.matches}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={filter.isAvailable ? <ListFilter filter={filter} /> : null}
        ListEmptyComponent={
          <QueryView
            query={vehicles}
            skeletons={3}
            empty={{
              drawing: 'vehicle',
              title: t('vehicles.none'),
              message: t('errors.fleet_vehicle_needed'),
            }}
          />
        }
        renderItem={({ item }) => (
          <Card
            onPress={() => navigation.navigate('FleetVehicle', { fleetId, vehicleId: item.id })}
          >
            <ItemRow {...vehicleItem(item)}>
              <Icon name="chevron-forward" size={18} color="quiet" />
            </ItemRow>
            <Stack gap="xs">
              <IconLine icon="person-outline" text={formatAssignment(item.memberId, members)} />
              <IconLine icon="options-outline" text={formatLimits(item.limits)} />
            </Stack>
          </Card>
        )}
      />
    </Page>
  );
}
