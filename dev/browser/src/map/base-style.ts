import { cities } from '@urjapath/dev-server/sample/cities';
import { highways } from '@urjapath/dev-server/sample/highways';
import type { Scheme } from '@urjapath/tokens';
import type { Feature, FeatureCollection, Geometry } from 'geojson';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import { overlayLayers } from '@/platform/map/overlay';
import { fontFamily } from '@/theme/fonts';
import type baseMap from './base-map.json';
import { STREETS_FROM_ZOOM } from './streets';

const paints = {
  light: {
    land: '#F1F3EF',
    town: '#E7E9E6',
    sea: '#C9E2F0',
    park: '#D5EBD5',
    lane: '#FAFBFA',
    road: '#FFFFFF',
    highway: '#F3D9A4',
    name: '#4B5563',
  },
  dark: {
    land: '#0E1312',
    town: '#171E1C',
    sea: '#10222E',
    park: '#11261A',
    lane: '#1C2322',
    road: '#2A3230',
    highway: '#554A30',
    name: '#9CA3AF',
  },
};

/** The zoom from which towns of at least so many people are named. */
const townZooms = [
  { people: 0, zoom: 8.5 },
  { people: 100_000, zoom: 6 },
  { people: 700_000, zoom: 4.5 },
  { people: 2_500_000, zoom: 0 },
];

const collect = (features: Feature[] = []) =>
  ({
    type: 'geojson',
    data: { type: 'FeatureCollection', features } as FeatureCollection,
  }) as const;

const shape = (geometry: Geometry, properties = {}): Feature => ({
  type: 'Feature',
  geometry,
  properties,
});

function sources({ region: { west, south, east, north }, coasts, towns }: typeof baseMap) {
  const edge = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  const localities = Object.values(cities).flat();
  return {
    sea: collect([shape({ type: 'Polygon', coordinates: [edge, ...coasts] })]),
    towns: collect(towns.map(({ at, ...town }) => shape({ type: 'Point', coordinates: at }, town))),
    localities: collect(
      localities.map(([name, lat, lng]) =>
        shape({ type: 'Point', coordinates: [lng, lat] }, { name, people: 0 }),
      ),
    ),
    highways: collect(
      highways.map(([, stops]) =>
        shape({ type: 'LineString', coordinates: stops.map(([, lat, lng]) => [lng, lat]) }),
      ),
    ),
    streets: collect(),
    overlay: collect(),
  };
}

function baseLayers(scheme: Scheme): LayerSpecification[] {
  const paint = paints[scheme];
  const street = (sort: 'lane' | 'road', width: number): LayerSpecification => ({
    id: sort,
    type: 'line',
    source: 'streets',
    minzoom: STREETS_FROM_ZOOM,
    filter: ['==', ['get', 'sort'], sort],
    layout: { 'line-cap': 'round' },
    paint: {
      'line-color': paint[sort],
      'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 10, width, 18, width * 18],
    },
  });
  const names = (
    source: string,
    minzoom: number,
    people: number,
    fewerThan = 1e9,
  ): LayerSpecification => ({
    id: `${source}-${people}`,
    type: 'symbol',
    source,
    minzoom,
    filter: ['all', ['>=', ['get', 'people'], people], ['<', ['get', 'people'], fewerThan]],
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [fontFamily('en', people > 0 ? 'semiBold' : 'regular')],
      'text-size': people > 0 ? 13 : 12,
      'text-variable-anchor': ['center', 'top', 'bottom'],
      'text-radial-offset': 1.6,
      'text-padding': 6,
      'symbol-sort-key': ['-', ['get', 'people']],
    },
    paint: { 'text-color': paint.name, 'text-halo-color': paint.land, 'text-halo-width': 1.5 },
  });
  return [
    { id: 'land', type: 'background', paint: { 'background-color': paint.land } },
    {
      id: 'built-up',
      type: 'circle',
      source: 'towns',
      minzoom: 5,
      maxzoom: STREETS_FROM_ZOOM,
      paint: {
        'circle-color': paint.town,
        'circle-blur': 0.4,
        'circle-radius': [
          'interpolate',
          ['exponential', 2],
          ['zoom'],
          4,
          0,
          10,
          ['/', ['sqrt', ['get', 'people']], 9],
        ],
      },
    },
    {
      id: 'parks',
      type: 'fill',
      source: 'streets',
      filter: ['==', ['get', 'sort'], 'park'],
      paint: { 'fill-color': paint.park },
    },
    street('lane', 0.6),
    street('road', 1.5),
    {
      id: 'highways',
      type: 'line',
      source: 'highways',
      maxzoom: 12,
      layout: { 'line-join': 'round', 'line-cap': 'round' },
      paint: {
        'line-color': paint.highway,
        'line-width': ['interpolate', ['linear'], ['zoom'], 3, 1, 12, 5],
      },
    },
    { id: 'sea', type: 'fill', source: 'sea', paint: { 'fill-color': paint.sea } },
    names('localities', 10.5, 0),
    ...townZooms.map(({ people, zoom }, index) =>
      names('towns', zoom, people, townZooms[index + 1]?.people),
    ),
  ];
}

/** The app's layers name their properties as Mapbox's React Native library does: `iconSize`. */
function hyphenated(properties: object = {}) {
  return Object.fromEntries(
    Object.entries(properties).map(([name, value]) => [
      name.replace(/[A-Z]/g, '-$&').toLowerCase(),
      value,
    ]),
  );
}

export function browserLayers(scheme: Scheme): LayerSpecification[] {
  const overlay = overlayLayers(scheme, [fontFamily('en', 'semiBold')]).map(
    ({ id, type, part, layout, paint }): LayerSpecification => ({
      id,
      type,
      source: 'overlay',
      filter: ['==', ['get', 'part'], part],
      layout: hyphenated(layout),
      paint: hyphenated(paint),
    }),
  );
  return [...baseLayers(scheme), ...overlay];
}

/** It names no address: shapes are inline, and labels are drawn from the app's own fonts. */
export function browserStyle(base: typeof baseMap, scheme: Scheme): StyleSpecification {
  return {
    version: 8,
    transition: { duration: 0 },
    sources: sources(base),
    layers: browserLayers(scheme),
  };
}
