import { useNavigation } from '@react-navigation/native';
import { switchFor, takesBookings, type BookingType } from '@urjapath/domain/bookings';
import { offers } from '@urjapath/domain/flags';
import { getStartBlocker } from '@urjapath/domain/stations';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/button';
import { useOnline } from '@/hooks/use-online';
import type { SectionProps } from './sections/props';

/** Whether a station has something of this type, takes bookings for it and has them switched on. */
export function canBook({ station, operator, selected }: SectionProps, type: BookingType): boolean {
  const sold = {
    charge: Boolean(selected?.price && !getStartBlocker(selected.connector)),
    fuel: station.fuels.length > 0,
    swap: station.packs.length > 0,
    parking: true,
  };
  return sold[type] && takesBookings(station, type) && offers(operator, switchFor(type));
}

interface Props extends Partial<Pick<ButtonProps, 'kind' | 'grow' | 'label' | 'small'>> {
  at: SectionProps;
  type: BookingType;
}

export function BookButton({ at, type, ...look }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  if (!canBook(at, type)) return null;
  const params = { stationId: at.station.id, type, connectorId: at.selected?.connector.id };
  return (
    <Button
      label={t('booking.actions.book')}
      disabled={!online}
      onPress={() => navigation.navigate('SlotPicker', params)}
      {...look}
    />
  );
}

export function BookParking(at: SectionProps) {
  const { t } = useTranslation();
  return <BookButton at={at} type="parking" kind="outline" label={t('booking.actions.parkOnly')} />;
}

/** Where a station has chargers too, its footer is theirs. */
export function BookSwap(at: SectionProps) {
  const { t } = useTranslation();
  return at.selected && <BookButton at={at} type="swap" kind="outline" label={t('swap.book')} />;
}
