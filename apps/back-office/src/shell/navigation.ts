import {
  batteryHalfOutline,
  bookOutline,
  calculatorOutline,
  cashOutline,
  bicycleOutline,
  carOutline,
  chatbubblesOutline,
  cubeOutline,
  documentTextOutline,
  gitCompareOutline,
  gitNetworkOutline,
  gridOutline,
  keypadOutline,
  locationOutline,
  peopleOutline,
  pricetagsOutline,
  receiptOutline,
  settingsOutline,
  timeOutline,
} from 'ionicons/icons';
import { lazy } from 'react';

/** `minimumRole` only hides pages. The server authorises every request. */
export const navigationGroups = [
  {
    name: 'operations',
    pages: [
      {
        name: 'overview',
        path: '/',
        icon: gridOutline,
        minimumRole: 'operator',
        Component: lazy(() => import('../pages/overview')),
      },
      {
        name: 'counter',
        path: '/counter',
        icon: keypadOutline,
        minimumRole: 'attendant',
        Component: lazy(() => import('../pages/counter')),
      },
      {
        name: 'stations',
        path: '/stations',
        icon: locationOutline,
        minimumRole: 'operator',
        Component: lazy(() => import('../pages/stations')),
      },
      {
        name: 'networks',
        path: '/networks',
        icon: gitNetworkOutline,
        minimumRole: 'admin',
        Component: lazy(() => import('../pages/networks')),
      },
    ],
  },
  {
    name: 'support',
    pages: [
      {
        name: 'tickets',
        path: '/tickets',
        icon: chatbubblesOutline,
        minimumRole: 'admin',
        Component: lazy(() => import('../pages/tickets')),
      },
      {
        name: 'orders',
        path: '/orders',
        icon: receiptOutline,
        minimumRole: 'operator',
        Component: lazy(() => import('../pages/orders')),
      },
      {
        name: 'rideDebts',
        path: '/ride-debts',
        icon: bicycleOutline,
        minimumRole: 'operator',
        Component: lazy(() => import('../pages/ride-debts')),
      },
    ],
  },
  {
    name: 'money',
    pages: [
      {
        name: 'books.statements',
        path: '/statements',
        icon: documentTextOutline,
        minimumRole: 'operator',
        Component: lazy(() => import('../pages/books/statements')),
      },
      {
        name: 'books.payouts',
        path: '/payouts',
        icon: cashOutline,
        minimumRole: 'admin',
        Component: lazy(() => import('../pages/books/payouts')),
      },
      {
        name: 'books.differences',
        path: '/differences',
        icon: gitCompareOutline,
        minimumRole: 'operator',
        Component: lazy(() => import('../pages/books/differences')),
      },
      {
        name: 'books.tax',
        path: '/tax',
        icon: calculatorOutline,
        minimumRole: 'operator',
        Component: lazy(() => import('../pages/books/tax')),
      },
      {
        name: 'books.finance',
        path: '/finance',
        icon: bookOutline,
        minimumRole: 'admin',
        Component: lazy(() => import('../pages/books/finance')),
      },
    ],
  },
  {
    name: 'fulfilment',
    pages: [
      {
        name: 'products',
        path: '/products',
        icon: pricetagsOutline,
        minimumRole: 'admin',
        Component: lazy(() => import('../pages/products')),
      },
      {
        name: 'dispatch',
        path: '/dispatch',
        icon: cubeOutline,
        minimumRole: 'admin',
        Component: lazy(() => import('../pages/dispatch')),
      },
      {
        name: 'care',
        path: '/battery-care',
        icon: batteryHalfOutline,
        minimumRole: 'admin',
        Component: lazy(() => import('../pages/care')),
      },
    ],
  },
  {
    name: 'management',
    pages: [
      {
        name: 'fleets',
        path: '/fleets',
        icon: carOutline,
        minimumRole: 'admin',
        Component: lazy(() => import('../pages/fleets')),
      },
      {
        name: 'members',
        path: '/staff',
        icon: peopleOutline,
        minimumRole: 'operator',
        Component: lazy(() => import('../pages/members')),
      },
      {
        name: 'settings',
        path: '/settings',
        icon: settingsOutline,
        minimumRole: 'operator',
        Component: lazy(() => import('../pages/settings')),
      },
      {
        name: 'audit',
        path: '/change-log',
        icon: timeOutline,
        minimumRole: 'operator',
        Component: lazy(() => import('../pages/audit')),
      },
    ],
  },
] as const;
