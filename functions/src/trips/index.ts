import { Refusal } from '@urjapath/domain/errors';
import { planTrip } from '@urjapath/domain/planner';
import { tripPolicy } from '@urjapath/domain/policy';
import { DAY } from '@urjapath/domain/time';
import { canPlanFor, tripProblem } from '@urjapath/domain/trips';
import { ownVehicle } from '../accounts/records';
import type { Feature } from '../core/feature';
import { spend } from '../core/limits';
import { Work } from '../core/work';
import { currentAtlas } from './atlas';

export const tripPlanning: Feature = {
  handlers: {
    async 'trip.plan'({ server, caller }, input) {
      const now = server.clock.now();
      const trip = { ...input, departAt: Math.max(input.departAt ?? now, now) };
      const problem = tripProblem(trip);
      if (problem) throw new Refusal(problem);
      if (trip.departAt > now + tripPolicy.departWithin) {
        throw new Refusal('trip_too_far_ahead', { days: tripPolicy.departWithin / DAY });
      }
      const vehicle = await Work.run(server, async (work) => {
        await spend(work, `trip ${caller.userId}`, tripPolicy.plansPerDriver);
        return ownVehicle(work, caller.userId, trip.vehicleId);
      });
      if (!canPlanFor(vehicle)) throw new Refusal('trip_vehicle_unfit');
      return planTrip(await currentAtlas(server), trip, vehicle);
    },
  },
};
