import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { Role } from '@urjapath/domain/access';
import type { FlagName } from '@urjapath/domain/flags';
import type { ComponentType } from 'react';
import { NotificationsScreen } from '@/screens/account/notifications-screen';
import { ProfileScreen } from '@/screens/account/profile-screen';
import { AlertsScreen } from '@/screens/alerts/alerts-screen';
import { BillingScreen } from '@/screens/billing/billing-screen';
import { InvoiceScreen } from '@/screens/billing/invoice-screen';
import { SpendingScreen } from '@/screens/billing/spending-screen';
import { BookAgainScreen } from '@/screens/booking/book-again-screen';
import { BookedScreen } from '@/screens/booking/booked-screen';
import { BookingScreen } from '@/screens/booking/booking-screen';
import { ConfirmScreen } from '@/screens/booking/confirm-screen';
import { FillNowScreen } from '@/screens/booking/fill-now-screen';
import { MoveScreen } from '@/screens/booking/move-screen';
import { PickerScreen } from '@/screens/booking/picker-screen';
import { CareFormScreen } from '@/screens/care/care-form-screen';
import { CareRequestScreen } from '@/screens/care/care-request-screen';
import { CrewJobScreen } from '@/screens/crew/job-screen';
import { CrewJobsScreen } from '@/screens/crew/jobs-screen';
import { FleetScreen } from '@/screens/fleets/fleet-screen';
import { FleetsScreen } from '@/screens/fleets/fleets-screen';
import { FleetImportScreen } from '@/screens/fleets/import-screen';
import { FleetInviteScreen } from '@/screens/fleets/invite-screen';
import { FleetLimitsScreen } from '@/screens/fleets/limits-screen';
import { FleetMembersScreen } from '@/screens/fleets/members-screen';
import { FleetOrderScreen } from '@/screens/fleets/order-screen';
import { FleetOrdersScreen } from '@/screens/fleets/orders-screen';
import { FleetRepayScreen } from '@/screens/fleets/repay-screen';
import { FleetReportScreen } from '@/screens/fleets/report-screen';
import { FleetSettingsScreen } from '@/screens/fleets/settings-screen';
import { FleetStatementScreen } from '@/screens/fleets/statement-screen';
import { FleetVehicleScreen } from '@/screens/fleets/vehicle-screen';
import { FleetVehiclesScreen } from '@/screens/fleets/vehicles-screen';
import { MobilityLocationScreen } from '@/screens/mobility/location-screen';
import { MobilityOrderScreen } from '@/screens/mobility/order-screen';
import { MobilityTrackingScreen } from '@/screens/mobility/tracking-screen';
import { PaymentHistoryScreen } from '@/screens/orders/payment-history-screen';
import { SessionsScreen } from '@/screens/orders/sessions-screen';
import { PaymentScreen } from '@/screens/payment/payment-screen';
import { PurchaseScreen } from '@/screens/payment/purchase-screen';
import { DeletionScreen } from '@/screens/privacy/deletion-screen';
import { ReceiptScreen } from '@/screens/receipt/receipt-screen';
import { RewardsScreen } from '@/screens/rewards/rewards-screen';
import { RideConfirmScreen } from '@/screens/rides/confirm-screen';
import { RideDebtScreen } from '@/screens/rides/debt-screen';
import { RideScreen } from '@/screens/rides/ride-screen';
import { RideScanScreen } from '@/screens/rides/scan-screen';
import { SharedVehiclesScreen } from '@/screens/rides/vehicles-screen';
import { ChargeAmountScreen } from '@/screens/scan/charge-amount-screen';
import { ScanScreen } from '@/screens/scan/scan-screen';
import { SessionScreen } from '@/screens/session/session-screen';
import { CartScreen } from '@/screens/shop/cart-screen';
import { CheckoutScreen } from '@/screens/shop/checkout-screen';
import { GoodsOrderScreen } from '@/screens/shop/goods-order-screen';
import { MarketplaceScreen } from '@/screens/shop/marketplace-screen';
import { ProductScreen } from '@/screens/shop/product-screen';
import { AddPhoneScreen, SignInScreen } from '@/screens/sign-in/gate-screens';
import { StationScreen } from '@/screens/station/station-screen';
import { HelpScreen } from '@/screens/support/help-screen';
import { NewTicketScreen } from '@/screens/support/new-ticket-screen';
import { TicketScreen } from '@/screens/support/ticket-screen';
import { TicketsScreen } from '@/screens/support/tickets-screen';
import { CabinetScanScreen } from '@/screens/swap/cabinet-scan-screen';
import { GapScreen } from '@/screens/trips/gap-screen';
import { PlanScreen } from '@/screens/trips/plan-screen';
import { RouteStationsScreen } from '@/screens/trips/route-stations-screen';
import { VehicleScreen } from '@/screens/vehicles/vehicle-screen';
import { VehiclesScreen } from '@/screens/vehicles/vehicles-screen';
import type { RouteName, ScreenProps } from '@/types/navigation';
import { TabNavigator } from './tab-navigator';

interface Route<Name extends RouteName> {
  /** Called when the screen opens, so that Metro's inline requires can defer its module until then. */
  getComponent: () => ComponentType<ScreenProps<Name>>;
  options?: NativeStackNavigationOptions;
  /** The route exists only while this platform flag is on. */
  flag?: FlagName;
  /** The route exists only for a user with this role. */
  role?: Role;
  /** The path below `urjapath://` that opens it, such as `charger/:code`. */
  link?: string;
}

export const routes: { [Name in RouteName]: Route<Name> } = {
  Tabs: { getComponent: () => TabNavigator },

  Profile: { getComponent: () => ProfileScreen },
  NotificationSettings: { getComponent: () => NotificationsScreen },

  Alerts: { getComponent: () => AlertsScreen },

  Invoice: { getComponent: () => InvoiceScreen },
  BillingDetails: { getComponent: () => BillingScreen },
  Spending: { getComponent: () => SpendingScreen },

  SlotPicker: { getComponent: () => PickerScreen },
  ConfirmBooking: { getComponent: () => ConfirmScreen },
  BookAgain: { getComponent: () => BookAgainScreen },
  FillNow: { getComponent: () => FillNowScreen, link: 'fill/:stationId' },
  Booked: { getComponent: () => BookedScreen },
  Booking: { getComponent: () => BookingScreen },
  MoveBooking: { getComponent: () => MoveScreen },
  CabinetScan: { getComponent: () => CabinetScanScreen },

  BatteryCare: { getComponent: () => CareFormScreen, flag: 'batteryCare' },
  CareRequest: { getComponent: () => CareRequestScreen },

  CrewJobs: { getComponent: () => CrewJobsScreen, role: 'crew', flag: 'crew' },
  // No flag: a paid job can be finished after the feature is switched off.
  CrewJob: { getComponent: () => CrewJobScreen, role: 'crew' },

  Fleets: { getComponent: () => FleetsScreen, flag: 'fleets' },
  // No flag: a fleet can pay what it owes after the feature is switched off.
  Fleet: { getComponent: () => FleetScreen },
  FleetSettings: { getComponent: () => FleetSettingsScreen },
  FleetMembers: { getComponent: () => FleetMembersScreen },
  FleetInvite: { getComponent: () => FleetInviteScreen },
  FleetVehicles: { getComponent: () => FleetVehiclesScreen },
  FleetVehicle: { getComponent: () => FleetVehicleScreen },
  FleetImport: { getComponent: () => FleetImportScreen },
  FleetLimits: { getComponent: () => FleetLimitsScreen },
  FleetOrders: { getComponent: () => FleetOrdersScreen },
  FleetOrder: { getComponent: () => FleetOrderScreen },
  FleetReport: { getComponent: () => FleetReportScreen },
  FleetStatement: { getComponent: () => FleetStatementScreen },
  FleetRepay: { getComponent: () => FleetRepayScreen },

  MobilityLocation: { getComponent: () => MobilityLocationScreen, flag: 'crew' },
  MobilityOrder: { getComponent: () => MobilityOrderScreen, flag: 'crew' },
  // No flag: a paid request stays reachable after the feature is switched off.
  MobilityTracking: { getComponent: () => MobilityTrackingScreen },

  Sessions: { getComponent: () => SessionsScreen },
  PaymentHistory: { getComponent: () => PaymentHistoryScreen },

  Payment: { getComponent: () => PaymentScreen, options: { gestureEnabled: false } },
  Purchase: { getComponent: () => PurchaseScreen },

  DeleteData: { getComponent: () => DeletionScreen },

  Receipt: { getComponent: () => ReceiptScreen },

  Rewards: { getComponent: () => RewardsScreen, flag: 'rewards' },

  SharedVehicles: { getComponent: () => SharedVehiclesScreen, flag: 'sharedMobility' },
  RideScan: { getComponent: () => RideScanScreen, flag: 'sharedMobility' },
  RideConfirm: { getComponent: () => RideConfirmScreen, flag: 'sharedMobility' },
  // No flag: a ride can be ended, and its debt paid, after the feature is switched off.
  Ride: { getComponent: () => RideScreen },
  RideDebt: { getComponent: () => RideDebtScreen },

  Scan: { getComponent: () => ScanScreen, link: 'charger/:code?' },
  ChargeAmount: { getComponent: () => ChargeAmountScreen },

  Session: { getComponent: () => SessionScreen },

  Marketplace: { getComponent: () => MarketplaceScreen, flag: 'marketplace' },
  Product: { getComponent: () => ProductScreen, flag: 'marketplace' },
  Cart: { getComponent: () => CartScreen, flag: 'marketplace' },
  Checkout: { getComponent: () => CheckoutScreen, flag: 'marketplace' },
  GoodsOrder: { getComponent: () => GoodsOrderScreen },

  SignIn: { getComponent: () => SignInScreen },
  AddPhone: { getComponent: () => AddPhoneScreen },

  Station: { getComponent: () => StationScreen },

  Help: { getComponent: () => HelpScreen },
  Tickets: { getComponent: () => TicketsScreen },
  NewTicket: { getComponent: () => NewTicketScreen },
  Ticket: { getComponent: () => TicketScreen },

  TripPlan: { getComponent: () => PlanScreen },
  RouteStations: { getComponent: () => RouteStationsScreen },
  TripGap: { getComponent: () => GapScreen },

  Vehicles: { getComponent: () => VehiclesScreen },
  Vehicle: { getComponent: () => VehicleScreen },
};

export const routeNames = Object.keys(routes) as RouteName[];
