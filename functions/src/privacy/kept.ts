import type { ProductName } from '@urjapath/domain/purchases';

/** By collection, the values that overwrite a record's personal fields. */
type Redactions = Record<string, object>;

const redactionsByProduct: Record<ProductName, Redactions> = {
  charge: { sessions: {} },
  booking: { bookings: { vehicleId: '' }, swaps: {} },
  mobility: {
    mobilityRequests: { lat: 0, lng: 0, landmark: '', vehicle: { id: '', label: '', plate: '' } },
  },
  ride: { rides: {} },
  ride_debt: { rideDebts: {} },
  goods: {
    // The address keeps only its state, which is the place of supply.
    goodsOrders: {
      tracking: null,
      ...Object.fromEntries(
        ['name', 'phone', 'street', 'landmark', 'city', 'pinCode'].map((part) => [
          `address.${part}`,
          '',
        ]),
      ),
    },
  },
  care: { careRequests: { packId: '', details: '', photoIds: [], note: null } },
  fleet_payment: {},
};

/**
 * The financial records and the orders behind them, by collection. They outlive their owner's
 * account, without `userId` and with these fields overwritten. Whatever is not here is deleted.
 */
export const keptRecords: Redactions = {
  // Only a fleet manager's attempts name a user.
  payments: {},
  purchases: { vehicle: null },
  // By law an invoice goes on naming its buyer and vehicle, until `invoiceRetention` redacts it.
  invoices: { assignedVehicle: null, awaitsRedaction: true },
  ...Object.fromEntries(Object.values(redactionsByProduct).flatMap(Object.entries)),
};
