import type { Instant } from '@urjapath/domain/time';
import type { Collection, Stored } from './collection';
import type { Server } from './server';
import { Work } from './work';

export interface Due extends Stored {
  dueAt: Instant | null;
}

export function isDue(record: Due, now: Instant): boolean {
  return record.dueAt !== null && record.dueAt <= now;
}

/**
 * A deadline whose step fits in a transaction. The step must move `dueAt` on, or clear it.
 * Requests read the record through `current`, so they never act on a state that time has ended.
 */
export function deadline<Doc extends Due>(
  records: Collection<Doc>,
  step: (work: Work, record: Doc) => Promise<unknown>,
) {
  async function current(work: Work, id: string): Promise<Doc> {
    let record = await work.need(records, id);
    while (isDue(record, work.now)) {
      const { dueAt } = record;
      await step(work, record);
      record = await work.need(records, id);
      if (record.dueAt === dueAt) throw new Error(`A step left ${records.path}/${id} due`);
    }
    return record;
  }

  async function advance(server: Server, id: string): Promise<void> {
    await Work.run(server, async (work) => (await work.get(records, id)) && current(work, id), id);
  }

  return { path: records.path, current, advance };
}
