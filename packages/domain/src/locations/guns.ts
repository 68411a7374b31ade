import { isFields, readEnum, readList, readText, type Fields } from '../ocpi';
import type { Connector } from '../stations';

/** Longer connector ids are database keys, which are not printed on the charger. */
const MAX_PRINTED_ID_LENGTH = 8;

/** An EVSE's guns share its label, so each also gets its own number: "Bay 1 #2". */
export function formatGunLabel(evseLabel: string, evse: Fields, connector: Fields): string {
  const connectors = readList(evse.connectors).filter(isFields);
  if (new Set(connectors.map((each) => readText(each.id) ?? each)).size <= 1) return evseLabel;
  const id = readText(connector.id);
  const isPrinted = id !== null && id.length <= MAX_PRINTED_ID_LENGTH;
  return `${evseLabel} #${isPrinted ? id : connectors.indexOf(connector) + 1}`;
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
