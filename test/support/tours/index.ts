import type { Language } from '@urjapath/domain/languages';
import { test, type AppOptions } from '../journeys';
import { tourAccount, tourFirstLaunch } from './account';
import { tourBooking, tourSwapAndFuel } from './booking';
import { tourCharging } from './charging';
import { tourFleetDriver, tourFleetOwner } from './fleets';
import { tourCrew, tourMobility, tourRide } from './mobility';
import { tourShop } from './shop';
import { TourApp, type Inspector, type Tour } from './tour';
import { tourTrips } from './trips';
import { tourUpdate } from './update';
import { tourWaiting, tourWithoutLocation } from './waiting';

/** Together these open every route and sheet, which a11y.spec.ts enforces. */
const tours: Record<string, Tour> = {
  'first launch': tourFirstLaunch,
  account: tourAccount,
  charging: tourCharging,
  booking: tourBooking,
  'swap and fuel': tourSwapAndFuel,
  waiting: tourWaiting,
  'without location': tourWithoutLocation,
  trips: tourTrips,
  shop: tourShop,
  mobility: tourMobility,
  ride: tourRide,
  crew: tourCrew,
  'fleet owner': tourFleetOwner,
  'fleet driver': tourFleetDriver,
  'update and legal links': tourUpdate,
};

interface TourOptions extends Pick<AppOptions, 'viewport' | 'webGl'> {
  language: Language;
  /** Called on every screen and sheet. */
  inspector: Inspector;
}

/** Declares one test for each tour. */
export function defineTourTests({ language, inspector, ...deviceOptions }: TourOptions): void {
  for (const [title, tour] of Object.entries(tours)) {
    test(title, async ({ backend, openApp }) => {
      async function launchApp(options: AppOptions): Promise<TourApp> {
        const preferences = { ...options.preferences, language };
        const page = await openApp({ ...options, ...deviceOptions, preferences });
        return new TourApp(page, language, inspector);
      }

      test.slow();
      await tour({ backend, launchApp });
    });
  }
}
