import { highways } from './highways';

/** The sample highways as a roads file: straight lines between neighbouring towns. */
export const sampleRoads = {
  type: 'FeatureCollection',
  attribution: 'Urjapath sample data',
  features: highways.map(([name, towns]) => ({
    type: 'Feature',
    properties: { name, highway: name.endsWith('Expressway') ? 'motorway' : 'trunk' },
    geometry: { type: 'LineString', coordinates: towns.map(([, lat, lng]) => [lng, lat]) },
  })),
};
