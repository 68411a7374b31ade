import { FUNCTIONS_REGION } from '@urjapath/domain/wire';
import type { Clock } from '@urjapath/functions/adapters/index';
import { parseConfig } from '@urjapath/functions/core/config';
import { origin, portsFrom, PROJECT_ID } from './ports';
import { standInAdapters } from './stand-ins';

export interface Addresses {
  hubUrl: string;
  /** The functions' base address. */
  publicUrl: string;
}

export function addressesOf(base: number, projectId = PROJECT_ID): Addresses {
  const ports = portsFrom(base);
  return {
    hubUrl: origin(ports.hub),
    publicUrl: `${origin(ports.functions)}/${projectId}/${FUNCTIONS_REGION}`,
  };
}

/** The settings and adapters of every server in development and in tests. */
export function devServerParts({ hubUrl, publicUrl }: Addresses, clock: Clock) {
  return {
    ...standInAdapters(hubUrl, clock),
    config: parseConfig({ publicUrl, appReturnUrl: `${hubUrl}/return`, ocpiPartyId: 'URJ' }),
  };
}
