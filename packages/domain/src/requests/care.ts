import { z } from 'zod';
import { careStates, typedCare, type CareRequest } from '../care';
import { carePolicy } from '../policy';
import type { Purchase } from '../purchases';
import { text } from '../schemas';
import { paged, type Page } from './paging';
import { attachedPhotos, BYTES_WITH_PHOTOS } from './photos';
import { purchaseInput, returns, type RequestTable } from './spec';
import { admin, reason } from './staff';
import type { Contact } from './support';

const routine = purchaseInput.extend({ reason: reason.optional() });
const note = text(carePolicy.maxNoteLength);

export const careRequests = {
  'care.request': {
    who: 'driver',
    flag: 'batteryCare',
    maxBytes: BYTES_WITH_PHOTOS,
    input: typedCare.extend({ photos: attachedPhotos }),
    result: returns<{ purchaseId: string }>(),
  },
  'care.cancel': { who: 'driver', input: purchaseInput, result: returns<null>() },

  /** In the same order as `staff.goods.list`. */
  'staff.care.list': {
    who: admin,
    input: paged.extend({ state: z.enum(careStates) }),
    result: returns<Page<CareRequest & { purchase: Purchase }>>(),
  },
  'staff.care.get': {
    who: admin,
    input: purchaseInput,
    result: returns<{ request: CareRequest; contact: Contact | null }>(),
  },
  /** The driver reads the note. Naming an open request's present state only changes its note. */
  'staff.care.update': {
    who: admin,
    input: z.discriminatedUnion('state', [
      routine.extend({ state: z.enum(['confirmed', 'cancelled']), note }),
      routine.extend({ state: z.literal('in_review'), note: note.optional() }),
      routine.extend({
        state: z.literal('completed'),
        note,
        healthPercent: z.int().min(0).max(100).optional(),
      }),
    ]),
    result: returns<null>(),
  },
} as const satisfies RequestTable;
