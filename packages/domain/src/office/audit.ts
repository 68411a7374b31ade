import type { Role } from '../access';
import type { Instant } from '../time';

export type AuditSubjectType =
  | 'order'
  | 'station'
  | 'member'
  | 'operator'
  | 'ticket'
  | 'product'
  | 'network'
  | 'platform'
  | 'statement'
  | 'fleet';

export type AuditValue = string | number | boolean | string[] | null;

export interface AuditChange {
  /** A dotted path. One that ends in `Paise` is shown in rupees, and in `At` or `Until` as a time. */
  field: string;
  before: AuditValue;
  after: AuditValue;
}

/** `audit/{id}`, never deleted. It names account holders only by their user id. */
export interface AuditEntry {
  id: string;
  at: Instant;
  /** A `staff.*` request, or `ops.COMMAND`. */
  request: string;
  /** A user id, or `ops:USERNAME` for the operating-system user who ran a command. */
  actorId: string;
  roles: Role[];
  /** The operator of the changed record. Null shows the entry to admins only. */
  operatorId: string | null;
  /** The record that was changed. */
  subjectId: string | null;
  subjectType: AuditSubjectType | null;
  /** Its name or reference at the time. Null for a person, whose login is looked up. */
  subjectName: string | null;
  changes: AuditChange[];
  /** For a change that spans transactions: true while it runs, and if it failed. */
  isUnfinished?: boolean;
  /** Null for routine work. */
  reason: string | null;
  /** The rest of the request, as JSON. */
  details: string;
}

/** What an entry says about the changed record. */
export type AuditDescription = Pick<
  AuditEntry,
  'operatorId' | 'subjectId' | 'subjectType' | 'subjectName' | 'changes'
>;

/** Secrets, file contents, contact details and messages to drivers. */
const REDACTED_FIELDS =
  /token|secret|password|base64|accountNumber|^(photos|contact|phone|email|text|note)$/i;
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
  // A batch is logged as an entry for each record, and each would otherwise repeat all of it.
  if (field === 'changes' && Array.isArray(value)) return undefined;
  // A URL can carry credentials in its query string or userinfo.
  const isUrl = /url$/i.test(field) && typeof value === 'string';
  return isUrl ? value.replace(/[?#].*/, '').replace(/\/\/[^/]*@/, '//') : value;
}

/** The logged fields of a staff request. `code` is omitted because it redeems a booking. */
export function extractAuditFields(
  input: unknown,
  result: unknown,
): Pick<AuditEntry, 'subjectId' | 'reason' | 'details'> {
  const { reason, code, shown, ...rest } = input as Record<string, unknown>;
  const resultId = (result as { id?: unknown } | null | undefined)?.id;
  // `resultId` is the most specific: redeeming a code takes a station and returns the booking.
  const subjects = [resultId, ...SUBJECT_FIELDS.map((field) => rest[field])];
  return {
    subjectId: subjects.find((id) => typeof id === 'string') ?? null,
    reason: typeof reason === 'string' ? reason : null,
    details: JSON.stringify(rest, redactField),
  };
}

const isStringArray = (value: unknown): value is string[] =>
  Array.isArray(value) && value.every((item) => typeof item === 'string');

/** The non-null leaves of `value`, by dotted path. An array of strings is one leaf. */
export function flattenFields(value: unknown, path = ''): [field: string, value: AuditValue][] {
  if (value === null || value === undefined) return [];
  if (isStringArray(value)) return value.length > 0 ? [[path, value]] : [];
  if (typeof value !== 'object') return [[path, value as AuditValue]];
  return Object.entries(value).flatMap(([key, child]) =>
    flattenFields(child, path ? `${path}.${key}` : key),
  );
}

/** The fields whose values differ. Pass null for a record that did not, or no longer, exists. */
export function diffFields(before: object | null, after: object | null): AuditChange[] {
  const oldValues = new Map(flattenFields(before));
  const newValues = new Map(flattenFields(after));
  return [...new Set([...newValues.keys(), ...oldValues.keys()])]
    .map((field) => ({
      field,
      before: oldValues.get(field) ?? null,
      after: newValues.get(field) ?? null,
    }))
    .filter((change) => JSON.stringify(change.before) !== JSON.stringify(change.after));
}
