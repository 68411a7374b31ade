import { DAY, HOUR, MINUTE } from '../time';

export const queuePolicy = {
  reportLifetime: 45 * MINUTE,
  /** The waits that can be reported, in minutes. The last stands for any longer wait too. */
  waitChoices: [0, 10, 20, 40, 60],
  /** From this many minutes, a wait is shown as long. */
  longWaitMinutes: 40,
  /** The end of a long CNG queue can be several hundred metres from the pump. */
  maxReporterKm: 1,
  /** How long after being served a driver can report from anywhere. */
  servedWindow: 30 * MINUTE,
  reportsPerDriver: { count: 12, per: HOUR },
  /** City traffic, measured along the straight line: about 24 km/h on roads a third longer. */
  straightLineKmPerHour: 18,
} as const;

export const watchPolicy = {
  lifetime: 2 * HOUR,
  watchesPerDriver: { count: 30, per: DAY },
  /** A gun can stand in for another of the same plug if it has this share of its power. */
  minPowerShare: 0.5,
  nearestMatchKm: 25,
} as const;

export const occupancyPolicy = {
  historyDays: 28,
  /** Busy hours are shown once the history has this many days with use, and this much use. */
  minDays: 7,
  minBusyMinutes: 600,
  /** A longer use is taken for a status that the network failed to update. */
  maxUseDuration: 12 * HOUR,
  /** The peak extends over the adjacent hours that have this share of the busiest hour's use. */
  peakShare: 0.75,
  /** A month's document is still read for `historyDays` after its last write. */
  retention: 62 * DAY,
} as const;

export const tagPolicy = {
  /** How long after a visit it can be tagged. */
  window: 7 * DAY,
  /** A tag shows while `minShare` of the last `driverCount` drivers chose it. */
  driverCount: 12,
  minShare: 1 / 3,
  updatesPerDriver: { count: 30, per: DAY },
} as const;
