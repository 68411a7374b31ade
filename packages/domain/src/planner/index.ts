export { planWithAlternatives } from './alternatives';
export { Atlas, type Roads } from './atlas';
export { minutesTo } from './battery';
export { createCourse, type Course } from './course';
export { getFinalCost } from './labels';
export { planTrip, type PlanResult } from './plan';
export { search } from './search';
