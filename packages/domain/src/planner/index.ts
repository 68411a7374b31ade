export { Atlas, type Roads } from './atlas';
export { minutesTo } from './battery';
export { courseOf, type Course } from './course';
export { planTrip } from './plan';
