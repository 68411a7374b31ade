import { occupancyPolicy } from '@urjapath/domain/policy';
import { DAY, istDate } from '@urjapath/domain/time';
import type { Server } from '@urjapath/functions/core/server';
import { Work } from '@urjapath/functions/core/work';
import { getOccupancyId, stationOccupancy } from '@urjapath/functions/occupancy/history';
import { showcase } from './showcase';

const DAY_COUNT = 14;

/** A morning rise and an evening peak from 18:00 to 21:00. */
const BUSY_MINUTES_BY_HOUR = [
  10, 5, 5, 5, 5, 15, 30, 60, 110, 120, 90, 70, 70, 80, 70, 70, 90, 130, 180, 200, 170, 110, 60, 25,
];

/** Gives each network's showcase station enough history to show its busy hours. */
export function seedOccupancy(server: Server): Promise<void> {
  const minutesByHour = Object.fromEntries(BUSY_MINUTES_BY_HOUR.entries());
  return Work.run(server, async (work) => {
    const deleteAt = new Date(work.now + occupancyPolicy.retention);
    for (const { stationId } of Object.values(showcase)) {
      for (let daysAgo = 1; daysAgo <= DAY_COUNT; daysAgo++) {
        const date = istDate(work.now - daysAgo * DAY);
        const days = { [date]: minutesByHour };
        work.merge(stationOccupancy, getOccupancyId(stationId, date), { days, deleteAt });
      }
    }
  });
}
