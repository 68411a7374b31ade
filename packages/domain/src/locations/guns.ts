import { readEnum, readFields, readList, readText, type Fields } from '../ocpi';
import type { Connector } from '../stations';

/** Longer connector ids are database keys, which are not printed on the charger. */
const MAX_PRINTED_ID_LENGTH = 8;

/** An EVSE's guns share its label, so each also gets its own number: "Bay 1 #2". */
export function formatGunLabel(evseLabel: string, evse: Fields, connectorId: string): string {
  const ids = readList(evse.connectors).map((connector) => readText(readFields(connector).id));
  if (ids.length <= 1) return evseLabel;
  const isPrinted = connectorId.length <= MAX_PRINTED_ID_LENGTH;
  return `${evseLabel} #${isPrinted ? connectorId : ids.indexOf(connectorId) + 1}`;
}

/** Many feeds list no capabilities at all, and those EVSEs are worth trying. */
export function readStartBlocker(
  evse: Fields,
  hasCommands: boolean,
): Pick<Connector, 'startBlocker'> {
  const capabilities = readList(evse.capabilities).map(readEnum);
  const isCapable = capabilities.length === 0 || capabilities.includes('REMOTE_START_STOP_CAPABLE');
  if (isCapable && hasCommands) return {};
  const needsCard = !isCapable && capabilities.includes('RFID_READER');
  return { startBlocker: needsCard ? 'charger_needs_card' : 'charger_not_startable' };
}
