import { contains, type Bounds } from '@urjapath/domain/geo';
import type { Match } from '@urjapath/domain/pins';
import { mapPolicy } from '@urjapath/domain/policy';
import type { MapMarker, MarkerKind } from '@/adapters/map-view';
import { formatWait } from '@/components/station/report-words';

function getMarkerKind({ pin, standing }: Match): MarkerKind {
  if (pin.kind !== 'charging') return pin.kind;
  const isFast = standing.featured.guns.some(({ powerKw }) => powerKw >= mapPolicy.fastChargerKw);
  return isFast ? 'fast' : 'slow';
}

/** The chosen station gets a marker even where a cluster counts it. */
export function buildMarkers(
  single: Match[],
  chosen: Match | undefined,
  view: Bounds,
): MapMarker[] {
  return [...new Set(chosen ? [...single, chosen] : single)].map((match) => {
    const { id, lat, lng } = match.pin;
    const { status, reports } = match.standing;
    // Captions are limited in number, so none is spent off screen.
    const caption =
      reports?.queue && contains(view, match.pin) ? formatWait(reports.queue.value) : undefined;
    return {
      id,
      lat,
      lng,
      look: status,
      kind: getMarkerKind(match),
      chosen: match === chosen,
      caption,
    };
  });
}
