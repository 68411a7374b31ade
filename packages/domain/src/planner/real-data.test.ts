import { buildGazetteer, searchPlaces } from '@urjapath/domain/places';
import { planTrip } from '@urjapath/domain/planner';
import { MINUTE } from '@urjapath/domain/time';
import { townList } from '@urjapath/domain/towns';
import { expect, test } from 'vitest';
import { readPairs } from '../../../../bench/support/city-pairs';
import { loadAtlas, storedRealData } from '../../../../bench/support/real-atlas';
import { realData } from '../../../../test/support/data';
import { car, planOf, tripTo } from '../../../../test/support/trips/builders';
import { replay } from '../../../../test/support/trips/replay';

const gazetteer = buildGazetteer(townList);

const pairs = realData('stations/bee-public-chargers.xlsx') && realData('roads/city-pairs.csv');

test.skipIf(!pairs)(
  'every city pair has a safe plan on the real roads, and Port Blair has none',
  { timeout: 10 * MINUTE },
  async () => {
    const trip = tripTo([0, 0]);
    const atlas = loadAtlas(await storedRealData());
    for (const { origin, destination } of await readPairs(pairs!)) {
      replay(atlas, planOf(planTrip(atlas, { ...trip, origin, destination }, car)), car);
    }
    const [origin, destination] = [
      searchPlaces(gazetteer, 'Chennai')[0]!,
      searchPlaces(gazetteer, 'Port Blair')[0]!,
    ];
    expect(planTrip(atlas, { ...trip, origin, destination }, car)).toMatchObject({
      gap: { cause: 'no_road' },
    });
  },
);
