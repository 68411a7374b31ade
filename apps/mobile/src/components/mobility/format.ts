import type { Position } from '@urjapath/domain/geo';
import type { Help, MobilityRequest, OpenMobilityRequest } from '@urjapath/domain/mobility';
import { orderStatusOf } from '@urjapath/domain/mobility';
import type { MapMarker } from '@/adapters/map-view';
import { packName } from '@/components/vehicle-words';
import { formatEnergy, i18n } from '@/i18n';

export const serviceIcons = { charge: 'flash-outline', swap: 'battery-charging-outline' } as const;

/** "5 kWh", or "2 packs of LFP 48 V, 2 kWh". */
export function formatQuantity(help: Help, quantity = help.quantity): string {
  return help.type === 'charge'
    ? formatEnergy(quantity)
    : i18n.t('mobility.packs', { count: quantity, pack: packName(help.packType) });
}

export function formatHeadline(request: OpenMobilityRequest): string {
  return i18n.t(`mobility.tracking.headlines.${orderStatusOf(request)}`);
}

const markerLooks = { vehicle: 'car', hub: 'stop', crew: 'crew' } as const;

export function createMarker(id: keyof typeof markerLooks, { lat, lng }: Position): MapMarker {
  return { id, lat, lng, look: markerLooks[id], caption: i18n.t(`mobility.markers.${id}`) };
}

/** The meeting point, and the crew if `crewPosition` is known. */
export function createJobMarkers(job: MobilityRequest, crewPosition: Position | null): MapMarker[] {
  const meetingPoint = createMarker(job.mode === 'on_call' ? 'vehicle' : 'hub', job);
  return crewPosition ? [meetingPoint, createMarker('crew', crewPosition)] : [meetingPoint];
}
