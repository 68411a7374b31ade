import Bugsnag, { type Event } from '@bugsnag/expo';
import type { CrashReports } from '@/adapters/device';
import { scrub } from './scrub';

/** Bugsnag copies a thrown value that is not an Error, whole, into one of these metadata sections. */
const THROWN_VALUE_SECTIONS = [
  'notify()',
  'ErrorUtils globalHandler',
  'promise rejection tracking',
  'error cause',
];

function redactEvent(event: Event): void {
  event.setUser();
  event.device.id = undefined;
  for (const section of THROWN_VALUE_SECTIONS) event.clearMetadata(section);
  for (const error of event.errors) error.errorMessage = scrub(error.errorMessage);
}

/** Reports uncaught errors too. A report has a stack, a scrubbed message and the phone's model. */
export function startCrashReports(apiKey: string): CrashReports {
  Bugsnag.start({
    apiKey,
    // A session would send the installation's id on every launch.
    autoTrackSessions: false,
    // The other kinds quote request addresses, logs and earlier errors.
    enabledBreadcrumbTypes: ['state'],
    onError: redactEvent,
  });
  return { report: (error) => Bugsnag.notify(error) };
}
