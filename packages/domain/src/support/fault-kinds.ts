/** What a driver can report about a charger. */
export const faultKinds = ['no_power', 'will_not_start', 'damaged', 'blocked', 'other'] as const;
export type FaultKind = (typeof faultKinds)[number];
