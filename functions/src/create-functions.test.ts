import { expect, test, vi } from 'vitest';
import { createFunctions } from './create-functions';

function getMaxInstances(options?: { maxInstances: number }): number[] {
  const { jobs, ...otherFunctions } = createFunctions(vi.fn(), options).functions;
  // The Firebase CLI builds its deployment manifest from `__endpoint`.
  return Object.values<any>({ ...jobs, ...otherFunctions }).map(
    (cloudFunction) => cloudFunction.__endpoint.maxInstances,
  );
}

test("by default no function exceeds a new project's quota of 10 instances", () => {
  expect(Math.max(...getMaxInstances())).toBe(10);
});

test('an entry point can raise maxInstances', () => {
  expect(Math.max(...getMaxInstances({ maxInstances: 50 }))).toBe(50);
});
