import { settingsOf } from '@urjapath/domain/trips';
import { vehiclePresets } from '@urjapath/domain/vehicles';
import { tripTo } from '../support/trips/builders';

/** Valid content, without `id`, for each kind of document that a driver writes. */
export const validDocuments = {
  profile: {
    name: 'Driver',
    notifications: { reliability: true, booking: true, session: true, promo: false },
  },
  vehicle: { ...vehiclePresets[0]!, plate: 'KA01AB1234' },
  favourite: { name: 'Site', kind: 'fuel', lat: 12, lng: 77, createdAt: 1 },
  trip: {
    ...settingsOf(tripTo([300, 0])),
    vias: Array(5).fill({ name: 'Via', lat: 15, lng: 76 }),
    endPercent: 30,
    breakHours: 2,
    tank: { rangeKm: 225, kmPerUnit: 25, petrolKm: 300 },
    savedAt: 1,
  },
};
