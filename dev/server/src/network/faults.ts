/** Each fault that a network can be given, with the words that the control page shows for it. */
export const networkFaults = {
  rejectStart: 'The network rejects a start at once',
  failStart: 'A start is accepted, then the charger reports failure',
  neverStart: 'The charger accepts a start, but no session follows',
  startLate: 'The session begins 90 seconds after its start',
  startAfterDelay: 'The session begins 5 seconds after its start',
  startPending: 'The session is PENDING after 5 seconds, and ACTIVE after 75',
  neverPlugIn: 'The session stays PENDING, and is withdrawn after 10 minutes',
  busyWhenPlugged: 'A charger is BLOCKED from when a vehicle plugs in',
  noReply: 'Commands time out, and nothing is done',
  lostReply: 'Commands time out, but are carried out',
  silentMeter: 'The meter gives no readings until the session ends',
  rareReadings: 'The meter reports only every 5 minutes',
  totalsOnly: 'Readings have no power and no battery level',
  meterResets: 'Readings fall to 0 kWh, and only the CDR has the true total',
  staleClose: 'A finished session repeats its last reading, and only the CDR has the true total',
  ignoreFirstStop: 'Only a second stop ends a session',
  ignoreStop: 'A stop is accepted, but charging goes on',
  rejectHolds: 'Reservations and bookings are rejected',
  holdCdrs: 'A finished session gets no CDR until one is sent by hand',
  dropPushes: 'Nothing is pushed, so only pulls show what happened',
  otherEncoding: 'Pushes carry the token in the encoding that was not agreed',
  badPage: 'The last page of every list is an OCPI error',
  slow: 'Every answer is slow',
  down: 'The network neither answers nor pushes',
} as const;

export type NetworkFaults = Record<keyof typeof networkFaults, boolean>;

export function noFaults(): NetworkFaults {
  return Object.fromEntries(
    Object.keys(networkFaults).map((name) => [name, false]),
  ) as NetworkFaults;
}
