import type { Session, SessionIncident } from '@urjapath/domain/charging';
import { clearAttention, raiseAttention } from '../core/attention';
import type { Work } from '../core/work';

/** Tells staff of one incident per session, replacing an earlier one. The caller stores the result. */
export function setIncident(work: Work, session: Session, incident: SessionIncident | null) {
  if (session.incident === incident) return session;
  const { id, operatorId, stationName, connector } = session;
  if (session.incident) clearAttention(work, session.incident, id);
  if (incident) {
    const detail = `${stationName}, ${connector.label}`;
    raiseAttention(work, incident, id, { purchaseId: id, operatorId, detail });
  }
  return { ...session, incident };
}
