import { LineLayer, SymbolLayer } from '@rnmapbox/maps';

// Mapbox's styles show the United States' view of disputed borders. These are the styles' own
// filters with India's view in its place, as a map published in India must have.

const is = (field: string, value: string | number) => ['==', ['get', field], value] as const;
const oneOf = (field: string, values: string[]) =>
  ['match', ['get', field], values, true, false] as const;

const india = oneOf('worldview', ['all', 'IN']);
const national = [is('admin_level', 0), is('maritime', 'false')];
const state = [is('admin_level', 1), is('maritime', 'false')];

const borders = {
  'admin-0-boundary': [...national, is('disputed', 'false')],
  'admin-0-boundary-disputed': [...national, is('disputed', 'true')],
  'admin-0-boundary-bg': national,
  'admin-1-boundary': state,
  'admin-1-boundary-bg': state,
};

const names = {
  'country-label': oneOf('class', ['country', 'disputed_country']),
  'state-label': oneOf('class', ['state', 'disputed_state']),
};

export function IndiaWorldview() {
  return (
    <>
      {Object.entries(borders).map(([id, tests]) => (
        <LineLayer key={id} id={id} existing filter={['all', india, ...tests]} />
      ))}
      {Object.entries(names).map(([id, test]) => (
        <SymbolLayer key={id} id={id} existing filter={['all', india, test]} style={{}} />
      ))}
    </>
  );
}
