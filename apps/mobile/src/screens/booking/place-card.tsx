import type { Booking, Service, Slot } from '@urjapath/domain/bookings';
import type { Purchase } from '@urjapath/domain/purchases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { serviceItem, slotTimes } from '@/components/booking/words';
import { Card } from '@/components/card';
import { Divider } from '@/components/divider';
import { IconLine } from '@/components/icon-line';
import { ItemRow } from '@/components/item-row';
import { Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { vehicleName } from '@/components/vehicle-words';
import { formatFullDate, joinFacts } from '@/i18n';

interface Props {
  place: Pick<Booking['place'], 'name' | 'address'>;
  slot?: Slot;
  service: Service | undefined;
  vehicle: Purchase['vehicle'] | undefined;
  parking: boolean;
  children?: ReactNode;
}

export function PlaceCard({ place, slot, service, vehicle, parking, children }: Props) {
  const { t } = useTranslation();
  return (
    <Card>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="section">
          {place.name}
        </Text>
        <IconLine icon="location-outline" text={place.address} />
        {slot && (
          <IconLine
            icon="calendar-outline"
            text={joinFacts([formatFullDate(slot.slotStart), slotTimes(slot)])}
          />
        )}
        {vehicle && <IconLine icon="car-outline" text={vehicleName(vehicle)} />}
        {parking && service?.type !== 'parking' && (
          <IconLine icon="checkmark-circle-outline" text={t('booking.withParking')} />
        )}
      </Stack>
      {service && (
        <>
          <Divider />
          <ItemRow {...serviceItem(service)} />
        </>
      )}
      {children}
    </Card>
  );
}
