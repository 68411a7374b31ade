import type { Role } from '../access';
import type { Instant } from '../time';

/** `audit/{id}`, append-only. It names account holders only by their user id. */
export interface AuditEntry {
  id: string;
  at: Instant;
  /** A `staff.*` request, or `ops.COMMAND`. */
  request: string;
  /** A user id, or `ops:USERNAME` for the operating-system user who ran a command. */
  actorId: string;
  roles: Role[];
  /** The operator that the actor works for. Null for an admin and for `ops`. */
  operatorId: string | null;
  /** The record that was changed. */
  subjectId: string | null;
  /** Null for routine work. */
  reason: string | null;
  /** The rest of the request, as JSON. */
  details: string;
}

/** Secrets, file contents, contact details and messages to drivers. */
const REDACTED_FIELDS = /token|secret|password|base64|^(photos|contact|phone|email|text|note)$/i;
const SUBJECT_FIELDS = [
  'purchaseId',
  'stationId',
  'hubId',
  'ticketId',
  'productId',
  'networkId',
  'userId',
];

function redactField(field: string, value: unknown): unknown {
  if (REDACTED_FIELDS.test(field)) return undefined;
  // A URL can carry credentials in its query string or userinfo.
  const isUrl = /url$/i.test(field) && typeof value === 'string';
  return isUrl ? value.replace(/[?#].*/, '').replace(/\/\/[^/]*@/, '//') : value;
}

/** The logged fields of a staff request. `code` is omitted because it redeems a booking. */
export function extractAuditFields(
  input: unknown,
  result: unknown,
): Pick<AuditEntry, 'subjectId' | 'reason' | 'details'> {
  const { reason, code, ...rest } = input as Record<string, unknown>;
  const resultId = (result as { id?: unknown } | null | undefined)?.id;
  // `resultId` is the most specific: redeeming a code takes a station and returns the booking.
  const subjects = [resultId, ...SUBJECT_FIELDS.map((field) => rest[field])];
  return {
    subjectId: subjects.find((id) => typeof id === 'string') ?? null,
    reason: typeof reason === 'string' ? reason : null,
    details: JSON.stringify(rest, redactField),
  };
}
