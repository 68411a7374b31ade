import type { CrewPosition, JobContact, MobilityRequest } from '@urjapath/domain/mobility';
import { collection } from '../core/collection';

export const mobilityRequests = collection<MobilityRequest>('mobilityRequests');
export const jobContacts = collection<JobContact>('jobContacts');

/** Keyed by the crew member, so it is also what keeps them to one job at a time. */
export const crewPositions = collection<CrewPosition>('crewPositions');
