import { distanceKm, type Position } from '../geo';
import { sameId } from '../ocpi';
import { ingestPolicy } from '../policy';
import type { Connector } from '../stations';
import type { CodeReading } from './read';

/** A station's word that a code is on some of its connectors. */
export interface CodeClaim extends Position {
  key: string;
  connectorIds: string[];
  /** The code starts with a party that the station's network registered, so it is theirs to give. */
  owned: boolean;
}

/** A code's owner beats everyone who merely repeats it. */
export function strongestClaims<Claim extends CodeClaim>(claims: Claim[]): Claim[] {
  const owned = claims.filter((claim) => claim.owned);
  return owned.length > 0 ? owned : claims;
}

export function isAtHand(claim: CodeClaim, driver: Position): boolean {
  return distanceKm(claim, driver) <= ingestPolicy.sharedCodeRadiusKm;
}

/** "2" or "A1" is painted on chargers everywhere, even where we know of only one. */
export function isBayNumber({ key }: CodeClaim): boolean {
  return key.length <= 2;
}

/** A gun number that matches nothing is dropped, and the driver is asked which gun. */
export function connectorsMeant(reading: CodeReading, connectors: Connector[]): Connector[] {
  const matching = (among: Connector[], part: 'evseUid' | 'connectorId') => {
    const wanted = reading[part];
    return among.filter(({ ocpi }) => !wanted || (ocpi && sameId(ocpi[part], wanted)));
  };
  const onEvse = matching(connectors, 'evseUid');
  const gun = matching(onEvse, 'connectorId');
  return gun.length > 0 ? gun : onEvse;
}
