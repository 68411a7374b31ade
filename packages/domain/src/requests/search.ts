import { z } from 'zod';
import { searchPolicy } from '../policy';
import { position, text } from '../schemas';
import type { StationEntry } from '../search';
import { modes } from '../stations';
import { returns, type RequestTable } from './spec';

export const searchRequests = {
  'search.stations': {
    who: 'anyone',
    input: z.object({ text: text(searchPolicy.longestText), mode: z.enum(modes), near: position }),
    result: returns<StationEntry[]>(),
  },
} as const satisfies RequestTable;
