/** Each fault that a network can be given, with the words that the control page shows for it. */
export const networkFaults = {
  rejectStart: 'The network rejects a start at once',
  failStart: 'A start is accepted, then the charger reports failure',
  neverStart: 'The charger accepts a start, but no session follows',
  startLate: 'The session begins 90 seconds after its start',
  noReply: 'Commands time out, and nothing is done',
  lostReply: 'Commands time out, but are carried out',
  silentMeter: 'The meter gives no readings until the session ends',
  ignoreStop: 'A stop is accepted, but charging goes on',
  rejectHolds: 'Reservations and bookings are rejected',
  holdCdrs: 'A finished session gets no CDR until one is sent by hand',
  dropPushes: 'Nothing is pushed, so only pulls show what happened',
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
