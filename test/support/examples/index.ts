import { requests, type RequestName } from '@urjapath/domain/requests';
import { accountExamples } from './accounts';
import { bookingExamples } from './bookings';
import { booksExamples } from './books';
import { chargingExamples } from './charging';
import type { Example, ExampleTable } from './example';
import { fleetExamples } from './fleets';
import { hubExamples } from './hubs';
import { shopExamples } from './shop';
import { staffOrderExamples } from './staff-orders';
import { staffSetupExamples } from './staff-setup';
import { waitingExamples } from './waiting';

const examples: ExampleTable = {
  ...accountExamples,
  ...bookingExamples,
  ...booksExamples,
  ...chargingExamples,
  ...fleetExamples,
  ...hubExamples,
  ...shopExamples,
  ...staffOrderExamples,
  ...staffSetupExamples,
  ...waitingExamples,
};

export const requestNames = Object.keys(requests) as RequestName[];

export function getExample(name: RequestName): Example {
  const example = examples[name];
  if (!example) throw new Error(`Request ${name} has no entry in test/support/examples`);
  return example as Example;
}
