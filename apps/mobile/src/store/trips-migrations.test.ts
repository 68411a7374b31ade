import { forecastTrip, startProgress } from '@urjapath/domain/trips';
import { expect, test } from 'vitest';
import releasedPlan from '../../../../test/support/trips/released-plan.json';
import { tripsMigrations } from './trips-migrations';

const migrate = (lastPlan: unknown) => tripsMigrations[2]({ lastPlan } as never).lastPlan;

test('a plan stored by release 1.0.0 can be started, with its times and levels', () => {
  const plan = migrate(releasedPlan)!;
  const { departAt } = plan.trip;
  const { end } = forecastTrip(plan, startProgress(plan, departAt), departAt);
  expect(end.arrivePercent).toBeCloseTo(releasedPlan.end.arrivePercent);
  expect(end.arriveAt).toBeCloseTo(releasedPlan.end.arriveAt, -3);
});

test('a phone with no plan still has none', () => {
  expect(migrate(null)).toBeNull();
});
