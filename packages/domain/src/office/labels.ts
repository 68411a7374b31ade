import { codeKey, type CodeClaim } from '../codes';
import { groupBy } from '../groups';
import type { Connector } from '../stations';

/** A sticker to print. */
export interface QrLabel {
  title: string;
  /** Printed under the QR code, for a driver whose camera fails. */
  code: string;
  content: string;
}

/** One label per EVSE, with the code least likely to collide with another station's. */
export function buildChargerLabels(connectors: Connector[], claims: CodeClaim[]): QrLabel[] {
  return [...groupBy(connectors, ({ evseKey }) => evseKey).values()].flatMap((evseConnectors) => {
    const [best] = claims
      .filter(({ key }) => codeKey(key) === key)
      .filter(({ connectorIds }) =>
        connectorIds.every((id) => evseConnectors.some((connector) => connector.id === id)),
      )
      .sort((a, b) => Number(b.owned) - Number(a.owned) || b.key.length - a.key.length);
    const title = evseConnectors[0]?.label;
    return best && title
      ? { title, code: best.key, content: `urjapath://charger/${best.key}` }
      : [];
  });
}
