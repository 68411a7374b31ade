import { readFileSync } from 'node:fs';
import { FUNCTIONS_REGION } from '@urjapath/domain/wire';
import { sweep } from '@urjapath/functions/core/sweep';
import { runJobs } from '@urjapath/functions/core/jobs';
import { createFunctions } from '@urjapath/functions/create-functions';
import { onRequest } from 'firebase-functions/https';
import { defineInt, defineString, projectID } from 'firebase-functions/params';
import { addressesOf, devServerParts } from './server-parts';

// The development entry: the product's functions, with the stand-ins handed in.

const basePort = defineInt('URJAPATH_STACK_PORT');
const clockFile = defineString('URJAPATH_CLOCK_FILE');

// Every function has its own processes. Reading one file keeps them all on the hub's time.
const clock = { now: () => Date.now() + Number(readFileSync(clockFile.value(), 'utf8')) };

const { server, functions } = createFunctions(() =>
  devServerParts(addressesOf(basePort.value(), projectID.value()), clock),
);

export const { driver, staff, atlas, payments, ocpi } = functions;

/** The emulator fires no schedules, so the launcher calls this instead. */
export const scheduled = onRequest(
  { region: FUNCTIONS_REGION, timeoutSeconds: 540 },
  async (request, response) => {
    await (request.path === '/jobs' ? runJobs(server()) : sweep(server()));
    response.sendStatus(204);
  },
);
