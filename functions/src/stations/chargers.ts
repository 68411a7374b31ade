import {
  connectorsMeant,
  isAtHand,
  isBayNumber,
  readCode,
  strongestClaims,
  type CodeReading,
} from '@urjapath/domain/codes';
import { Refusal } from '@urjapath/domain/errors';
import type { Position } from '@urjapath/domain/geo';
import type { Connector, Station } from '@urjapath/domain/stations';
import type { Server } from '../core/server';
import { claimsAround, leadingClaims, type StoredClaim } from './codes';
import { connectorsOf, stations } from './records';

type Match = StoredClaim & { reading: CodeReading };

async function matchAll(
  readings: CodeReading[],
  claimsFor: (key: string) => Promise<StoredClaim[]>,
): Promise<Match[]> {
  const matches = await Promise.all(
    readings.map(async (reading) =>
      (await claimsFor(reading.key)).map((claim) => ({ ...claim, reading })),
    ),
  );
  return matches.flat();
}

/** The most exact match, provided that all of them name one station. */
function undisputed([first, ...others]: Match[]): Match | null {
  return first && others.every(({ id }) => id === first.id) ? first : null;
}

async function settle(server: Server, readings: CodeReading[], near?: Position): Promise<Match> {
  const leading = strongestClaims(await matchAll(readings, (key) => leadingClaims(server, key)));
  const only = undisputed(leading);
  if (leading.length === 0 || (only && near && isBayNumber(only) && !isAtHand(only, near))) {
    throw new Refusal('charger_not_registered');
  }
  if (only) return only;
  if (!near) throw new Refusal('code_ambiguous');

  // Being the nearest is not enough: a network could then win a rival's code by moving its pin.
  const ownersOnly = leading.some(({ owned }) => owned);
  const around = await matchAll(readings, (key) => claimsAround(server, key, near));
  const here = undisputed(
    around.filter((match) => match.owned === ownersOnly && isAtHand(match, near)),
  );
  if (!here) throw new Refusal('code_ambiguous');
  return here;
}

/** The connectors that a code is on. `near` settles a printed reference that sites share. */
export async function findChargers(
  server: Server,
  code: string,
  near?: Position,
): Promise<{ station: Station; connectors: Connector[] }> {
  const meaning = readCode(code);
  if (meaning.kind === 'payment_sticker') throw new Refusal('code_is_payment_sticker');
  const { id, connectorIds, reading } = await settle(server, meaning.readings, near);
  const [station, ...claimed] = await Promise.all([
    stations.read(server.db, id),
    ...connectorIds.map((connectorId) => connectorsOf(id).read(server.db, connectorId)),
  ]);
  const connectors = connectorsMeant(
    reading,
    claimed.filter((connector) => connector !== null),
  );
  if (!station || connectors.length === 0) throw new Refusal('charger_not_registered');
  return { station, connectors };
}
