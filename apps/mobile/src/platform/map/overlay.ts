import type { CircleLayerStyle, LineLayerStyle, SymbolLayerStyle } from '@rnmapbox/maps';
import type { Position } from '@urjapath/domain/geo';
import type { Feature, FeatureCollection } from 'geojson';
import { useMemo } from 'react';
import type { MapViewProps } from '@/adapters/map-view';
import { i18n } from '@/i18n';
import { mapColours } from '@/theme/map';
import { getMarkerHue, MARKER, markerName } from './marker-art';

// What every map view draws over its base map: one GeoJSON source, and the layers that style it.

type Part = 'route' | 'user' | 'cluster' | 'marker' | 'chosen';

export const coordinatesOf = ({ lat, lng }: Position): [number, number] => [lng, lat];

function point(part: Part, at: Position, properties: object = {}): Feature {
  const geometry = { type: 'Point', coordinates: coordinatesOf(at) } as const;
  return { type: 'Feature', geometry, properties: { part, ...properties } };
}

function shortCount(count: number): string {
  if (count < 1000) return String(count);
  const thousands = Number((count / 1000).toFixed(count < 10_000 ? 1 : 0));
  return i18n.t('map.thousands', { thousands });
}

export function useOverlay(props: MapViewProps): FeatureCollection {
  const { scheme, markers, clusters, route, userPosition } = props;
  return useMemo(() => {
    const features = [
      ...(clusters ?? []).map(({ id, count, isUsable, ...at }) =>
        point('cluster', at, { id, count, isUsable, text: shortCount(count) }),
      ),
      ...(markers ?? []).map(({ id, look, kind, chosen, ...at }) =>
        point(chosen ? 'chosen' : 'marker', at, {
          id,
          isAvailable: getMarkerHue(look) === 'green',
          image: markerName(scheme, look, kind),
        }),
      ),
    ];
    if (userPosition) features.push(point('user', userPosition));
    if (route && route.length > 1) {
      const geometry = { type: 'LineString', coordinates: route.map(coordinatesOf) } as const;
      features.push({ type: 'Feature', geometry, properties: { part: 'route' } });
    }
    return { type: 'FeatureCollection', features };
  }, [scheme, markers, clusters, route, userPosition]);
}

export type OverlayLayer = { id: string; part: Part } & (
  | { type: 'line'; layout: LineLayerStyle; paint: LineLayerStyle }
  | { type: 'circle'; layout?: CircleLayerStyle; paint: CircleLayerStyle }
  | { type: 'symbol'; layout: SymbolLayerStyle; paint: SymbolLayerStyle }
);

/** From the bottom up. `fonts` are those that the base map can draw. */
export function overlayLayers(scheme: MapViewProps['scheme'], fonts: string[]): OverlayLayer[] {
  const colours = mapColours[scheme];
  const line = (id: string, lineColor: string, lineWidth: number): OverlayLayer => ({
    id,
    part: 'route',
    type: 'line',
    layout: { lineCap: 'round', lineJoin: 'round' },
    paint: { lineColor, lineWidth },
  });
  const circle = (id: string, part: Part, paint: CircleLayerStyle): OverlayLayer => ({
    id,
    part,
    type: 'circle',
    paint,
  });
  const pins = (part: Part, iconSize: number): OverlayLayer => ({
    id: `${part}-pins`,
    part,
    type: 'symbol',
    layout: {
      iconImage: ['get', 'image'],
      iconSize,
      iconAnchor: 'bottom',
      iconAllowOverlap: true,
    },
    paint: {},
  });
  return [
    line('route-edge', colours.routeEdge, 9),
    line('route-line', colours.blue.fill, 5),
    circle('user-halo', 'user', {
      circleColor: colours.blue.fill,
      circleRadius: 18,
      circleOpacity: 0.2,
    }),
    circle('user-dot', 'user', {
      circleColor: colours.blue.fill,
      circleRadius: 7,
      circleStrokeColor: colours.disc,
      circleStrokeWidth: 2.5,
    }),
    circle('cluster-discs', 'cluster', {
      circleColor: ['case', ['get', 'isUsable'], colours.green.line, colours.grey.line],
      circleRadius: ['step', ['get', 'count'], 14, 10, 16, 100, 18, 1000, 20],
      circleStrokeColor: ['case', ['get', 'isUsable'], colours.green.fill, colours.grey.fill],
      circleStrokeOpacity: 0.3,
      circleStrokeWidth: 4,
    }),
    {
      id: 'cluster-counts',
      part: 'cluster',
      type: 'symbol',
      layout: {
        textField: ['get', 'text'],
        textFont: fonts,
        textSize: 13,
        textAllowOverlap: true,
        textPadding: 9,
      },
      paint: { textColor: colours.clusterText },
    },
    pins('marker', MARKER.plainHeight / MARKER.height),
    circle('chosen-halo', 'chosen', {
      circleColor: ['case', ['get', 'isAvailable'], colours.green.fill, colours.grey.fill],
      circleOpacity: 0.22,
      circleRadius: 32,
      circleTranslate: [0, -32],
    }),
    pins('chosen', 1),
  ];
}
