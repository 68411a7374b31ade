import { z } from 'zod';
import { searchPolicy } from '../policy';
import { position, text } from '../schemas';
import type { FoundLocality, FoundStation } from '../search';
import { modes } from '../stations';
import { returns, type RequestTable } from './spec';

export const searchRequests = {
  'search.stations': {
    who: 'anyone',
    input: z.object({ text: text(searchPolicy.longestText), mode: z.enum(modes), near: position }),
    result: returns<FoundStation[]>(),
  },
  'search.localities': {
    who: 'anyone',
    input: z.object({ text: text(searchPolicy.longestText), near: position }),
    result: returns<FoundLocality[]>(),
  },
} as const satisfies RequestTable;
