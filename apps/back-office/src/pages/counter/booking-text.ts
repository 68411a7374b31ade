import type { CounterBooking } from '@urjapath/domain/bookings';
import { formatRupees } from '@urjapath/domain/money';
import { MINUTE } from '@urjapath/domain/time';
import { i18n } from '../../i18n';
import { formatPackType, formatTime, joinParts } from '../../i18n/format';

export function formatInstruction({ fill, packs, connectorLabel }: CounterBooking): string {
  if (fill) return i18n.t('counter.fillUpTo', { amount: formatRupees(fill.limitPaise) });
  if (packs) return i18n.t('counter.swapPacks', { count: packs.count });
  if (connectorLabel) return i18n.t('counter.chargeAt', { connectorLabel });
  return i18n.t('terms.orderKinds.parking');
}

export function formatProduct({ type, fill, packs, parking }: CounterBooking): string {
  return joinParts(
    fill && i18n.t(`terms.fuels.${fill.fuel}`),
    packs && formatPackType(packs.packType),
    parking && type !== 'parking' && i18n.t('counter.withParking'),
  );
}

export function formatSlot({ slotStart, slotMinutes }: CounterBooking): string {
  return `${formatTime(slotStart)} – ${formatTime(slotStart + slotMinutes * MINUTE)}`;
}
