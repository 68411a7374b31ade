import { distanceKm } from '@urjapath/domain/geo';
import { parseGstin } from '@urjapath/domain/input';
import { describe, expect, it } from 'vitest';
import { sampleNetworks } from './charging';
import { highways } from './highways';
import { sampleOperators } from './operators';
import { highwaySites } from './sites';
import { staffedStations } from './staffed';

const locations = sampleNetworks().flatMap((plan) => plan.locations as any[]);

describe('the sample world', () => {
  it('is the same each time, with no id or code used twice', () => {
    expect(sampleNetworks()).toEqual(sampleNetworks());
    const staffed = staffedStations('full', 0);
    expect(staffedStations('full', 0)).toEqual(staffed);
    const codes = locations.flatMap(({ evses }) => evses.map((evse: any) => evse.evse_id));
    const ids = [...codes, ...[...locations, ...staffed].map(({ id }) => id)];
    expect(new Set(ids).size).toBe(ids.length);
  });

  it('has a working charger every 40 to 70 km along each highway', () => {
    const working = locations
      .filter(({ evses }) => evses[0].status === 'AVAILABLE')
      .map(({ coordinates }) => ({ lat: +coordinates.latitude, lng: +coordinates.longitude }));
    highways.forEach(([road, towns], index) => {
      const stops = highwaySites[index]!;
      const [first, last] = [towns[0]!, towns.at(-1)!].map(([, lat, lng]) => ({ lat, lng }));
      const gaps = [...stops, last!].map((stop, i) => distanceKm(stops[i - 1] ?? first!, stop));
      expect(
        gaps.filter((gap) => gap < 40 || gap > 70),
        road,
      ).toEqual([]);
      expect(stops.filter((stop) => !working.some((one) => distanceKm(one, stop) < 1))).toEqual([]);
    });
  });

  it('gives its operators GSTINs that pass the checksum', () => {
    const gstins = sampleOperators.flatMap(({ legal }) => legal?.gstin ?? []);
    expect(gstins).not.toEqual([]);
    expect(gstins.map(parseGstin)).toEqual(gstins);
  });
});
