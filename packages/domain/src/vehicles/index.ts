export * from './fit';
export * from './model';
export * from './presets';
export { LONGEST_VEHICLE_LABEL, vehicleRanges, vehicleSchema } from './schema';
export { asTyped, typedVehicle, vehicleFigures, type TypedVehicle } from './typed';
