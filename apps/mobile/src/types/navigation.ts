import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BookingOrder, BookingType } from '@urjapath/domain/bookings';
import type { FleetLimits } from '@urjapath/domain/fleets';
import type { Position } from '@urjapath/domain/geo';
import type { HubPlace, SharedVehicle } from '@urjapath/domain/hubs';
import type { Paise } from '@urjapath/domain/money';
import type { Fuel, Mode } from '@urjapath/domain/stations';
import type { TicketCategory } from '@urjapath/domain/support';
import type { Instant } from '@urjapath/domain/time';
import type { TripGap } from '@urjapath/domain/trips';

export type TabName = 'Map' | 'Trips' | 'Orders' | 'Account';

export type TabParams = Record<TabName, undefined>;

/** Every route's parameters, grouped by flow. `navigation/routes.ts` gives each one its screen. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  Profile: undefined;
  NotificationSettings: undefined;

  Alerts: undefined;

  /** `invoiceId` picks one of the purchase's notes. */
  Invoice: { purchaseId: string; invoiceId?: string };
  BillingDetails: undefined;
  Spending: undefined;

  /** Whatever is left out gets a default. The type's is `charge`. */
  SlotPicker: {
    stationId: string;
    type?: BookingType;
    connectorId?: string;
    fuel?: Fuel;
    vehicleId?: string;
    /** The slot that it falls in starts out chosen, or else the next free one. */
    startAt?: Instant;
    /** Rounded up to whole slots. */
    minutes?: number;
    amountPaise?: Paise;
    parking?: boolean;
    /** For a planned stop. `costPaise` is the plan's figure, and `amountPaise` adds a margin to it. */
    trip?: { id: string; arriveAt: Instant; costPaise: Paise | null };
  };
  /** Skips the picker, and confirms what it would have started with. */
  BookAgain: StackParams['SlotPicker'];
  /** Whatever is left out is as in the last fill. */
  FillNow: { stationId: string; fuel?: Fuel; amountPaise?: Paise };
  /** For the vehicle that was chosen last. */
  ConfirmBooking: Omit<BookingOrder, 'slotStart'> & {
    stationId: string;
    slotStart: Instant | 'now';
    tripId?: string;
  };
  Booked: { purchaseId: string };
  /** `scanned` means that the driver is at the charger, which checks them in. */
  Booking: {
    purchaseId: string;
    scanned?: boolean;
    /** Another bay that the driver has scanned, to which the booking can move. */
    scannedConnectorId?: string;
  };
  MoveBooking: { purchaseId: string };
  CabinetScan: { purchaseId: string; code?: string };

  BatteryCare: undefined;
  CareRequest: { purchaseId: string };

  CrewJobs: undefined;
  CrewJob: { jobId: string };

  Fleets: undefined;
  Fleet: { fleetId: string };
  FleetSettings: { fleetId: string } | undefined;
  FleetMembers: { fleetId: string };
  FleetInvite: { fleetId: string };
  FleetVehicles: { fleetId: string };
  FleetVehicle: { fleetId: string; vehicleId?: string };
  FleetImport: { fleetId: string };
  FleetLimits: { fleetId: string; subjectId: string; name: string; limits: FleetLimits };
  FleetOrders: { fleetId: string; list?: 'open' | 'settled' | 'flagged' };
  FleetOrder: { purchaseId: string };
  FleetReport: { fleetId: string };
  FleetStatement: { fleetId: string };
  FleetRepay: { fleetId: string };

  MobilityLocation: { hub: HubPlace } | undefined;
  /** `near` is where hubs were searched, and on call also the vehicle's position. */
  MobilityOrder: { near: Position } & ({ mode: 'on_call' } | { mode: 'on_spot'; hubId: string });
  MobilityTracking: { purchaseId: string };

  Sessions: undefined;
  PaymentHistory: undefined;

  Payment: { purchaseId: string };
  /** Leads on to whichever screen shows that purchase. */
  Purchase: { purchaseId: string };

  DeleteData: undefined;

  Receipt: { purchaseId: string };

  Rewards: undefined;

  SharedVehicles: { hub: HubPlace } | undefined;
  RideScan: undefined;
  RideConfirm: { vehicle: SharedVehicle; hub: HubPlace };
  Ride: { purchaseId: string };
  RideDebt: undefined;

  Scan: { code?: string } | undefined;
  ChargeAmount: { stationId: string; connectorId: string };

  Session: { purchaseId: string };

  Marketplace: undefined;
  Product: { productId: string };
  Cart: undefined;
  Checkout: undefined;
  GoodsOrder: { purchaseId: string };

  SignIn: undefined;
  AddPhone: undefined;

  Station: { stationId: string };

  Help: undefined;
  Tickets: undefined;
  NewTicket: { orderId?: string; category?: TicketCategory } | undefined;
  Ticket: { ticketId: string };

  /** This and the next show the last plan that was made. */
  TripPlan: undefined;
  RouteStations: undefined;
  TripGap: TripGap & { mode: Mode };

  Vehicles: undefined;
  /** Without an id, it adds one. */
  Vehicle: { vehicleId: string } | undefined;
};

export type RouteName = keyof StackParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- As above.
    interface RootParamList extends StackParams {}
  }
}
