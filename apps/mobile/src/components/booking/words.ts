import {
  getFuelQuantity,
  slotEnd,
  type Booking,
  type Service,
  type Slot,
} from '@urjapath/domain/bookings';
import { formatRupees } from '@urjapath/domain/money';
import type { Instant } from '@urjapath/domain/time';
import type { Fact } from '@/components/fact-rows';
import type { ItemProps } from '@/components/item-row';
import { connectorWords } from '@/components/station/words';
import { packName } from '@/components/vehicle-words';
import { formatDay, formatTimeRange, i18n, joinFacts, sentence } from '@/i18n';

export const slotTimes = (slot: Slot) => formatTimeRange(slot.slotStart, slotEnd(slot));

/** Today · 3:00 pm – 3:30 pm */
export function slotWords(slot: Slot, now: Instant): string {
  return joinFacts([formatDay(slot.slotStart, now), slotTimes(slot)]);
}

export function serviceItem(service: Service): ItemProps {
  switch (service.type) {
    case 'charge':
      return {
        icon: 'flash',
        title: service.connector.label,
        detail: connectorWords(service.connector),
      };
    case 'fuel':
      return {
        icon: 'water',
        title: i18n.t(`fuels.${service.fuel}`),
        detail: sentence('booking.fillUpTo', { limitPaise: service.prepaidPaise }),
      };
    case 'swap':
      return {
        icon: 'battery-full',
        title: packName(service.packType),
        detail: i18n.t('components.bill.units.pack', { count: service.packCount }),
      };
    case 'parking':
      return { icon: 'car', title: i18n.t('booking.parkingSpace') };
  }
}

/** Empty unless a fill exceeded its prepayment, which is all that the bill covers. */
export function getOverfillRows(booking: Booking): Fact[] {
  const { type, pumpPaise } = booking;
  if (type !== 'fuel' || !pumpPaise || pumpPaise <= booking.prepaidPaise) return [];
  const count = getFuelQuantity(booking, pumpPaise);
  const quantity = i18n.t(`components.bill.units.${booking.unit}`, { count });
  return [
    { label: i18n.t('fill.total'), value: joinFacts([quantity, formatRupees(pumpPaise)]) },
    { label: i18n.t('fill.prepaid'), value: formatRupees(booking.prepaidPaise) },
    { label: i18n.t('fill.atPump'), value: formatRupees(pumpPaise - booking.prepaidPaise) },
  ];
}
