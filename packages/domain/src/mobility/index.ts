export { meetingSchema } from './meeting';
export * from './model';
export * from './quote';
export * from './rules';
