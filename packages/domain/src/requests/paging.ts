import { z } from 'zod';
import { id } from '../schemas';

/** The sort value and id of a page's last row, so a row that moves meanwhile shifts nothing. */
const cursor = z.tuple([z.number().or(z.string().max(300)), id]);
export type Cursor = z.infer<typeof cursor>;

/** The input of a list. `after` is the `next` of the page before. */
export const paged = z.object({ after: cursor.optional() });

export interface Page<Item> {
  items: Item[];
  next: Cursor | null;
}
