import { Refusal } from '@urjapath/domain/errors';
import { planWithAlternatives } from '@urjapath/domain/planner';
import { liveTripPolicy, tripPolicy } from '@urjapath/domain/policy';
import { DAY } from '@urjapath/domain/time';
import { canPlanFor, getTripMode, tripProblem } from '@urjapath/domain/trips';
import { ownVehicle } from '../accounts/records';
import type { Feature } from '../core/feature';
import { spend } from '../core/limits';
import { Work } from '../core/work';
import { currentAtlas } from './atlas';
import { chargerListener, tripReviewTask, watchTrip } from './watch';

export const tripPlanning: Feature = {
  handlers: {
    async 'trip.plan'({ server, caller }, input) {
      const now = server.clock.now();
      const trip = { ...input, departAt: Math.max(input.departAt ?? now, now) };
      const problem = tripProblem(trip);
      if (problem && !trip.isUnderWay) throw new Refusal(problem);
      if (trip.departAt > now + tripPolicy.departWithin) {
        throw new Refusal('trip_too_far_ahead', { days: tripPolicy.departWithin / DAY });
      }
      const vehicle = await Work.run(server, async (work) => {
        await spend(work, `trip ${caller.userId}`, tripPolicy.plansPerDriver);
        return ownVehicle(work, caller.userId, trip.vehicleId);
      });
      const mode = getTripMode(trip);
      const hasInvalidPetrol = !!trip.tank?.petrolKm && vehicle.kind !== 'cng';
      if (!canPlanFor(vehicle, mode) || hasInvalidPetrol) throw new Refusal('trip_vehicle_unfit');
      return planWithAlternatives(await currentAtlas(server, mode), trip, vehicle);
    },

    // A repeat writes the same document, so it needs no stored result.
    'trip.watch': ({ server, caller }, { tripId, stops }) =>
      Work.run(server, async (work) => {
        await spend(work, `trip watch ${caller.userId}`, liveTripPolicy.watchesPerDriver);
        await watchTrip(work, caller.userId, tripId, stops);
        return null;
      }),
  },
  tasks: [tripReviewTask],
  listeners: [chargerListener],
};
