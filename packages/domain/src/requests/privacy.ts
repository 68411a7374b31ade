import { z } from 'zod';
import type { DeletionStatus, ExportPart } from '../privacy';
import { returns, type RequestTable } from './spec';

/** Each unfinished section, with its last record so far. Drivers choose some ids themselves. */
const exportCursor = z
  .array(
    z.object({
      section: z.string().max(100),
      lastId: z
        .string()
        .regex(/^(?!\.\.?$|__.*__$)[^/]{1,1500}$/)
        .optional(),
    }),
  )
  .min(1)
  .max(200)
  .refine((entries) => new Set(entries.map(({ section }) => section)).size === entries.length);
export type ExportCursor = z.infer<typeof exportCursor>;

const aboutDeletion = {
  who: 'driver',
  input: z.object({}),
  result: returns<DeletionStatus>(),
} as const;

export const privacyRequests = {
  /** One page of all that is stored about the caller. `after` is the `next` of the page before. */
  'privacy.export': {
    who: 'driver',
    input: z.object({ after: exportCursor.optional() }),
    result: returns<{ items: ExportPart[]; next: ExportCursor | null }>(),
  },
  'privacy.status': aboutDeletion,
  /** Asking again keeps the first date. */
  'privacy.requestDeletion': aboutDeletion,
  /** Works until erasure starts. */
  'privacy.undoDeletion': aboutDeletion,
} as const satisfies RequestTable;
