import { z } from 'zod';
import { noFilter, standingOf, type Pin, type StationFilter } from '../pins';
import { watchPolicy } from '../policy';
import { text } from '../schemas';
import { fuels, plugs, type Connector } from '../stations';
import type { Instant } from '../time';

export const watchTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('charger'), plug: z.enum(plugs), minPowerKw: z.number().min(0) }),
  z.object({ type: z.literal('fuel'), fuel: z.enum(fuels) }),
  z.object({ type: z.literal('pack'), packType: text(40) }),
]);

/** What a driver is waiting for. */
export type WatchTarget = z.infer<typeof watchTargetSchema>;

/** `stationWatches/{id}`. It is deleted with its one alert, and ignored from `expiresAt`. */
export interface StationWatch {
  id: string;
  userId: string;
  stationId: string;
  target: WatchTarget;
  expiresAt: Instant;
}

/** Equal for equal targets, whatever the order of their fields. */
export function getTargetKey(target: WatchTarget): string {
  return JSON.stringify(target, Object.keys(target).sort());
}

/** Any gun that can stand in for `connector`. */
export function getChargerTarget({ standard, powerKw }: Connector): WatchTarget {
  return { type: 'charger', plug: standard, minPowerKw: powerKw * watchPolicy.minPowerShare };
}

export function getTargetFilter(target: WatchTarget): StationFilter {
  return {
    ...noFilter,
    minPowerKw: target.type === 'charger' ? target.minPowerKw : 0,
    fit: {
      plugs: target.type === 'charger' ? [target.plug] : [],
      fuels: target.type === 'fuel' ? [target.fuel] : [],
      packType: target.type === 'pack' ? target.packType : null,
    },
  };
}

export function isTargetAvailable(pin: Pin, target: WatchTarget, now: Instant): boolean {
  const { status, offers } = standingOf(pin, getTargetFilter(target), now);
  return offers > 0 && status === 'available';
}
