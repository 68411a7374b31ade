import { useNavigation } from '@react-navigation/native';
import { hubPlace, isRentable, sharedVehicleKinds } from '@urjapath/domain/hubs';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ItemRow } from '@/components/item-row';
import { vehicleIcons } from '@/components/rides/vehicle-row';
import { Section } from '@/components/station/section';
import { useHubWithService } from '@/hooks/use-hub';
import { sentence } from '@/i18n';
import type { SectionProps } from './props';

export function SharedVehiclesSection(details: SectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hub = useHubWithService(details, 'sharedMobility');
  if (!hub?.sharedVehicles.length) return null;
  return (
    <Section icon="bicycle-outline" title={t('rides.title')}>
      {sharedVehicleKinds.map((kind) => {
        const vehicles = hub.sharedVehicles.filter((vehicle) => vehicle.kind === kind);
        if (vehicles.length === 0) return null;
        const ratePaise = Math.min(...vehicles.map((vehicle) => vehicle.ratePaise));
        return (
          <ItemRow
            key={kind}
            icon={vehicleIcons[kind]}
            title={t(`rides.station.free.${kind}`, { count: vehicles.filter(isRentable).length })}
            detail={sentence('rides.station.fromRate', { ratePaise })}
          />
        );
      })}
      <Button
        kind="outline"
        label={t('rides.station.open')}
        onPress={() => navigation.navigate('SharedVehicles', { hub: hubPlace(details.station) })}
      />
    </Section>
  );
}
