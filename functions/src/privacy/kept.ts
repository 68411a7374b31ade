/**
 * The financial records and the orders behind them, by collection. They outlive their owner's
 * account, without `userId` and with these fields overwritten. Whatever is not here is deleted.
 */
export const keptRecords: Partial<Record<string, object>> = {
  purchases: { vehicle: null },
  // An invoice may never change, so it goes on naming its buyer and vehicle.
  invoices: {},
  rideDebts: {},
  sessions: {},
  swaps: {},
  rides: {},
  bookings: { vehicleId: '' },
  mobilityRequests: { lat: 0, lng: 0, landmark: '', vehicle: { id: '', label: '', plate: '' } },
  careRequests: { packId: '', details: '', photoIds: [], note: null },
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
};
