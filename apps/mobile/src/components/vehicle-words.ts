import type { Purchase } from '@urjapath/domain/purchases';
import type { VehicleBody, VehiclePreset } from '@urjapath/domain/vehicles';
import { formatEnergy, i18n, joinFacts } from '@/i18n';
import type { IconName } from './icon';
import type { ItemProps } from './item-row';

const bodyIcons: Record<VehicleBody, IconName> = {
  car: 'car-outline',
  two_wheeler: 'bicycle-outline',
  three_wheeler: 'bus-outline',
};

/** A vehicle's face in any row. */
export function vehicleItem(vehicle: VehiclePreset & { plate?: string }): ItemProps {
  const { label, kind, body, plate, batteryKwh } = vehicle;
  return {
    icon: bodyIcons[body],
    tone: kind === 'ev' ? 'green' : 'blue',
    title: label,
    detail: joinFacts([
      plate !== label && plate,
      i18n.t(`vehicles.kinds.${kind}`),
      batteryKwh !== null && formatEnergy(batteryKwh * 1000),
    ]),
  };
}

/** Family car · KA01AB1234 */
export function vehicleName({ label, plate }: NonNullable<Purchase['vehicle']>): string {
  return joinFacts([label, plate !== label && plate]);
}

/** LFP 48 V, 2 kWh. A pack type of another form is shown as it is. */
export function packName(packType: string): string {
  const [, chemistry, volts, kwh] = /^([a-z]+)-(\d+)v-([\d.]+)kwh$/.exec(packType) ?? [];
  if (!chemistry) return packType;
  return i18n.t('vehicles.packName', { chemistry: chemistry.toUpperCase(), volts, kwh });
}
