export const SAVED_STATION_NAME = 'Cached Plaza';

const TILES = {
  'electric-outline': ')',
  'electric-t': `[[["station",12.97,77.59,"charging",0,1,"${SAVED_STATION_NAME}","Test Charge","12 Residency Road, Bengaluru","",null,null,0,[[1,[["ccs2",60,"available",[[0,2360]]]]]],[],[],null]],[]]`,
};

const LAST_VIEW = {
  centre: { lat: 12.97, lng: 77.59 },
  zoom: 12,
  bounds: { south: 12.9, west: 77.55, north: 13.04, east: 77.63 },
};

/** redux-persist serializes each field separately. */
function serializeSlice(state: object): string {
  const fields = Object.entries({ ...state, _persist: { version: 1, rehydrated: true } });
  return JSON.stringify(
    Object.fromEntries(fields.map(([name, value]) => [name, JSON.stringify(value)])),
  );
}

export const ONBOARDED_PREFERENCES = serializeSlice({ onboarded: true });

/** What release 1.0.0 stores for a guest who has seen one station. Later releases must open it. */
export function createStoredData(): Map<string, string> {
  const storage = new Map([
    ['persist:preferences', ONBOARDED_PREFERENCES],
    ['persist:map', serializeSlice({ lastView: LAST_VIEW })],
  ]);
  for (const [id, content] of Object.entries(TILES)) {
    storage.set(`tile:${id}`, JSON.stringify({ id, content, savedAt: Date.now() }));
  }
  return storage;
}
