import Bugsnag from '@bugsnag/expo';
import type { CrashReports } from '../device';
import { scrub } from './scrub';

/** Reports uncaught errors too. A report has a stack, a scrubbed message and the phone's model. */
export function startCrashReports(apiKey: string): CrashReports {
  Bugsnag.start({
    apiKey,
    // A session would send the installation's id on every launch.
    autoTrackSessions: false,
    // The other kinds quote request addresses, logs and earlier errors.
    enabledBreadcrumbTypes: ['state'],
    onError(event) {
      event.setUser();
      event.device.id = undefined;
      for (const error of event.errors) error.errorMessage = scrub(error.errorMessage);
    },
  });
  return { report: (error) => Bugsnag.notify(error) };
}
