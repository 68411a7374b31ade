export * from './anomalies';
export * from './balance';
export * from './limits';
export * from './model';
export * from './reports';
export * from './roster';
export {
  creditPaise,
  fleetVehicleSchema,
  limitsSchema,
  tankCapacityRange,
  typedInvitation,
} from './schemas';
