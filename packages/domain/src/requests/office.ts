import { z } from 'zod';
import { roles, type Access, type Role } from '../access';
import { APP_VERSION_PATTERN } from '../app-version';
import type { CsvCell } from '../csv';
import { flagNames, type Operator, type PlatformSettings } from '../flags';
import { listedKinds, listFields } from '../lists';
import type { Paise } from '../money';
import {
  appointmentSchema,
  boundedRangeSchema,
  operatorChangesSchema,
  staffedStationKinds,
  stationChangesSchema,
  stationLocationSchema,
  contactSchema,
  helplineSchema,
  type AttentionItem,
  type AuditEntry,
  type DayTotals,
  type ListImportCounts,
  type ListPreview,
  type Member,
  type NetworkDetail,
  type NetworkSummary,
  type OrderDetail,
  type QrLabel,
  type ShiftRow,
  type StaffOrder,
  type StationHealth,
  type TotalsRow,
} from '../office';
import { listPolicy, officePolicy, requestPolicy, searchPolicy } from '../policy';
import { id, instant, paise, text } from '../schemas';
import { fuels, stationKinds, type Connector, type Station } from '../stations';
import { DAY, type Instant } from '../time';
import { announcementRequests, priceRequests } from './operations';
import { paged, type Page } from './paging';
import { purchaseInput, returns, type RequestTable } from './spec';
import { admin, allStaff, managers, reason } from './staff';
import type { Contact } from './support';

const emptyInput = z.object({});
/** An admin who names no operator gets them all. Anyone else gets their own. */
const operatorFilter = { operatorId: id.optional() };
const stationInput = z.object({ stationId: id });
const networkInput = z.object({ networkId: id });
const noResult = returns<null>();

const totalsInput = z.object({ ...operatorFilter, range: boundedRangeSchema });

export const totalsRequests = {
  /** Oldest day first, up to `aggregatedUntil`. `owedPaise` is all failed refunds, of any date. */
  'staff.totals': {
    who: managers,
    input: totalsInput,
    result: returns<{ days: DayTotals[]; owedPaise: Paise; aggregatedUntil: Instant | null }>(),
  },
  /** Worst first. */
  'staff.totals.stations': { who: managers, input: totalsInput, result: returns<TotalsRow[]>() },
  'staff.totals.chargers': {
    who: managers,
    input: stationInput.extend({ range: boundedRangeSchema }),
    result: returns<TotalsRow[]>(),
  },
} as const satisfies RequestTable;

const overviewRequests = {
  /** The fills and swaps that staff recorded in up to 24 hours. `endAt` is exclusive. */
  'staff.shift.totals': {
    who: allStaff,
    input: stationInput
      .extend({ startAt: instant, endAt: instant })
      .refine(({ startAt, endAt }) => endAt > startAt && endAt <= startAt + DAY, {
        path: ['endAt'],
      }),
    result: returns<(ShiftRow & { logins: string[] })[]>(),
  },
  'staff.me': {
    who: allStaff,
    input: emptyInput,
    result: returns<{ roles: Role[]; operator: Pick<Operator, 'id' | 'name'> | null }>(),
  },
  'staff.attention.list': {
    who: managers,
    input: paged.extend(operatorFilter),
    result: returns<Page<AttentionItem>>(),
  },
  /** Applies the remedy of the item's kind. */
  'staff.attention.resolve': {
    who: managers,
    input: z.object({ attentionId: id, reason }),
    result: noResult,
  },
  /** An operator sees the changes to its own records. */
  'staff.audit.list': {
    who: managers,
    input: paged.extend({ ...operatorFilter, subjectId: id.optional() }),
    result: returns<Page<AuditEntry & { logins: string[] }>>(),
  },
} as const satisfies RequestTable;

/** `search` is a reference, a plate, a booking code or, for an admin, a driver's phone number. */
const orderFilter = paged.extend({
  ...operatorFilter,
  stationId: id.optional(),
  status: text(40).optional(),
  range: boundedRangeSchema.optional(),
  search: text(searchPolicy.longestText).optional(),
});

export const orderListRequests = {
  /** Newest first. */
  'staff.order.list': { who: managers, input: orderFilter, result: returns<Page<StaffOrder>>() },
  /** The same orders in larger pages, as rows under `ORDER_CSV_HEADER`. */
  'staff.order.export': { who: managers, input: orderFilter, result: returns<Page<CsvCell[]>>() },
} as const satisfies RequestTable;

export const staffOrderRequests = {
  /** Only an admin gets the driver's `contact`. */
  'staff.order.get': {
    who: managers,
    input: purchaseInput,
    result: returns<OrderDetail & { contact: Contact | null }>(),
  },
  'staff.order.recheck': {
    who: managers,
    input: purchaseInput.extend({ reason: reason.optional() }),
    result: noResult,
  },
  'staff.order.refund': {
    who: managers,
    input: purchaseInput.extend({
      amountPaise: paise,
      /** What staff were shown. The request is refused if the order has been refunded since. */
      shown: z.object({ refundedPaise: paise, lossPaise: paise }).optional(),
      reason,
    }),
    result: noResult,
  },
  'staff.session.stop': {
    who: managers,
    input: purchaseInput.extend({ reason }),
    result: noResult,
  },
  /** Settles a session whose Stop has gone unanswered, at the driver's frozen tariff. */
  'staff.session.close': {
    who: managers,
    input: purchaseInput.extend({ energyWh: z.int().min(0).max(1_000_000), reason }),
    result: noResult,
  },
} as const satisfies RequestTable;

export const staffStationRequests = {
  /** Partners' stations by name, or every match for `search`, best first. */
  'staff.station.list': {
    who: allStaff,
    input: paged.extend({
      ...operatorFilter,
      kind: z.enum(stationKinds).optional(),
      /** For an admin: stations from public lists, in place of partners' stations. */
      isListed: z.boolean().default(false),
      search: text(searchPolicy.longestText).optional(),
    }),
    result: returns<Page<Station & { health: StationHealth }>>(),
  },
  'staff.station.get': {
    who: allStaff,
    input: stationInput,
    result: returns<{ station: Station; connectors: Connector[] }>(),
  },
  /** For its chargers, or a hub's shared vehicles. */
  'staff.station.labels': {
    who: managers,
    input: stationInput,
    result: returns<{ stationName: string; labels: QrLabel[] }>(),
  },
  'staff.station.create': {
    who: managers,
    input: z.object({
      operatorId: id,
      kind: z.enum(staffedStationKinds),
      location: stationLocationSchema,
      /** Ignored for a hub, which takes no bookings. */
      slotCapacity: z.int().min(0).max(1000).default(officePolicy.defaultSlotCapacity),
      reason,
    }),
    result: returns<{ id: string }>(),
  },
  'staff.station.update': {
    who: managers,
    input: stationInput.extend({ changes: stationChangesSchema, reason }),
    result: noResult,
  },
  /** Keeps a station that has not changed from lapsing to unseen. */
  'staff.station.confirm': {
    who: allStaff,
    input: stationInput.extend({ reason: reason.optional() }),
    result: noResult,
  },
  'staff.station.remove': {
    who: managers,
    input: stationInput.extend({ reason }),
    result: noResult,
  },
} as const satisfies RequestTable;

const listFileInput = z.object({
  fileBase64: z.string(),
  kind: z.enum(listedKinds).optional(),
  fuel: z.enum(fuels).optional(),
  encoding: z.enum(['utf-8', 'utf-16', 'windows-1252']).optional(),
  columns: z.partialRecord(z.enum(listFields), text(200)).optional(),
});
const MAX_LIST_REQUEST_BYTES =
  requestPolicy.maxBytes + Math.ceil((listPolicy.maxFileMb * 1024 * 1024 * 4) / 3);

export const importRequests = {
  'staff.list.preview': {
    who: admin,
    maxBytes: MAX_LIST_REQUEST_BYTES,
    input: listFileInput,
    result: returns<ListPreview>(),
  },
  'staff.list.import': {
    who: admin,
    maxBytes: MAX_LIST_REQUEST_BYTES,
    input: listFileInput.extend({ fileName: text(300), reason }),
    result: returns<ListImportCounts>(),
  },
} as const satisfies RequestTable;

export const staffNetworkRequests = {
  'staff.network.list': { who: admin, input: paged, result: returns<Page<NetworkSummary>>() },
  'staff.network.get': { who: admin, input: networkInput, result: returns<NetworkDetail>() },
  'staff.network.connect': {
    who: admin,
    input: z.object({
      name: text(100),
      versionsUrl: text(500).pipe(z.url({ protocol: /^https?$/ })),
      token: text(500),
      plainToken: z.boolean().default(false),
      reason,
    }),
    result: returns<{ id: string }>(),
  },
  /** A full pull. The scheduled job finishes one that takes long. */
  'staff.network.sync': {
    who: admin,
    input: networkInput.extend({ reason: reason.optional() }),
    result: returns<{ outcome: 'done' | 'paused' | 'failed' }>(),
  },
  'staff.network.rotate': { who: admin, input: networkInput.extend({ reason }), result: noResult },
  'staff.network.disconnect': {
    who: admin,
    input: networkInput.extend({ reason }),
    result: noResult,
  },
} as const satisfies RequestTable;

export const settingsRequests = {
  'staff.platform.get': { who: managers, input: emptyInput, result: returns<PlatformSettings>() },
  'staff.platform.setFlag': {
    who: admin,
    input: z.object({ flag: z.enum(flagNames), on: z.boolean(), reason }),
    result: noResult,
  },
  'staff.platform.setMinAppVersion': {
    who: admin,
    input: z.object({
      minAppVersion: z.string().trim().regex(APP_VERSION_PATTERN).nullable(),
      reason,
    }),
    result: noResult,
  },
  'staff.platform.setContacts': {
    who: admin,
    input: z.object({
      helpline: helplineSchema.nullable(),
      grievanceContact: text(200).nullable(),
      reason,
    }),
    result: noResult,
  },
  'staff.operator.list': { who: admin, input: paged, result: returns<Page<Operator>>() },
  'staff.operator.get': {
    who: managers,
    input: z.object({ operatorId: id }),
    result: returns<Operator>(),
  },
  /** For a partner with no OCPI feed. A network's parties become operators by themselves. */
  'staff.operator.create': {
    who: admin,
    input: z.object({ name: text(100), reason }),
    result: returns<Operator>(),
  },
  'staff.operator.update': {
    who: managers,
    input: z.object({ operatorId: id, changes: operatorChangesSchema, reason }),
    result: returns<Operator>(),
  },
} as const satisfies RequestTable;

export const memberRequests = {
  'staff.member.list': {
    who: managers,
    input: paged.extend(operatorFilter),
    result: returns<Page<Member>>(),
  },
  'staff.member.grant': {
    who: managers,
    input: z.object({ contact: contactSchema, appointment: appointmentSchema, reason }),
    result: returns<Pick<Access, 'id'>>(),
  },
  /** Replaces the stations or hub of a role that the member already has. */
  'staff.member.update': {
    who: managers,
    input: z.object({ userId: id, appointment: appointmentSchema, reason }),
    result: noResult,
  },
  'staff.member.revoke': {
    who: managers,
    input: z.object({ userId: id, role: z.enum(roles), reason }),
    result: noResult,
  },
} as const satisfies RequestTable;

export const officeRequests = {
  ...totalsRequests,
  ...overviewRequests,
  ...orderListRequests,
  ...staffOrderRequests,
  ...staffStationRequests,
  ...importRequests,
  ...staffNetworkRequests,
  ...settingsRequests,
  ...memberRequests,
  ...priceRequests,
  ...announcementRequests,
};
