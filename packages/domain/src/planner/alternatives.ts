import { tripPolicy } from '../policy';
import { MINUTE } from '../time';
import { totalsOf, type Trip, type TripAnswer, type TripGoal, type TripPlan } from '../trips';
import type { Vehicle } from '../vehicles';
import type { Atlas } from './atlas';
import { leastBy } from './nearby';
import { planTrip } from './plan';

/** A plan with an unpriced stop has no cost to compare. */
function getComparableCost(plan: TripPlan): number {
  const { costPaise, unpricedStops } = totalsOf(plan);
  return unpricedStops > 0 ? Infinity : costPaise;
}

/** The fastest plan, with any that is cheaper or has fewer stops. A trip under way gets only the first. */
export function planWithAlternatives(atlas: Atlas, trip: Trip, vehicle: Vehicle): TripAnswer {
  const result = planTrip(atlas, trip, vehicle);
  if ('gap' in result) return result;
  const fastest = result.plan;
  if (trip.isUnderWay || fastest.stops.length === 0) return { plan: fastest, alternatives: [] };

  const plans = [fastest];
  const maxPetrolKm = Math.ceil(totalsOf(fastest).petrolKm);
  function addPlan(goal: TripGoal): void {
    const other = planTrip(atlas, trip, vehicle, { goal });
    // Petrol has no price in a plan, so burning more of it would pass for a saving.
    if ('plan' in other && totalsOf(other.plan).petrolKm <= maxPetrolKm) plans.push(other.plan);
  }
  if (fastest.alongRoute.some(({ station }) => station.price)) addPlan('cheapest');
  if (fastest.stops.length > 1) addPlan('fewest_stops');

  const getMinSaving = (plan: TripPlan) => (plan === fastest ? 0 : tripPolicy.minSavingPaise);
  const winners: [TripGoal, TripPlan | undefined][] = [
    // Another plan can arrive sooner by using a station that the penalties weigh against.
    ['fastest', leastBy(plans, ({ end }) => Math.round((end.arriveAt - trip.departAt) / MINUTE))],
    [
      'cheapest',
      leastBy(
        plans.filter((plan) => getComparableCost(plan) < Infinity),
        (plan) => getComparableCost(plan) + getMinSaving(plan),
      ),
    ],
    ['fewest_stops', leastBy(plans, (plan) => totalsOf(plan).stopCount)],
  ];
  const addGoals = (plan: TripPlan): TripPlan => ({
    ...plan,
    goals: winners.flatMap(([goal, winner]) => (winner === plan ? goal : [])),
  });
  return {
    plan: addGoals(fastest),
    alternatives: plans
      .slice(1)
      .map(addGoals)
      .filter(({ goals }) => goals.length > 0),
  };
}
