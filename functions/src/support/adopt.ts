import { photosOfTicket } from '@urjapath/domain/support';
import { task } from '../core/outbox';
import { Work } from '../core/work';
import { photos } from '../photos/store';
import { guestAdopted } from '../purchases/adopt';
import { tickets } from './tickets';

/** Keeps a transaction with the largest tickets below Firestore's limit of 10 MiB. */
const PAGE_SIZE = 10;

interface Adoption {
  guestKey: string;
  userId: string;
}

/** A full page enqueues the next one, so the sweep resumes an interrupted adoption. */
async function adoptTicketPage(work: Work, { guestKey, userId }: Adoption): Promise<void> {
  const owner = { userId, guestKey: null };
  const page = await work.find(tickets, (query) =>
    query.where('guestKey', '==', guestKey).limit(PAGE_SIZE),
  );
  for (const ticket of page) {
    work.put(tickets, { ...ticket, ...owner });
    for (const photoId of photosOfTicket(ticket)) work.merge(photos, photoId, owner);
  }
  if (page.length === PAGE_SIZE) adoptTicketsTask.enqueue(work, { guestKey, userId });
}

export const adoptTicketsTask = task<Adoption>({
  name: 'tickets.adopt',
  retry: true,
  async run(server, adoption): Promise<'done'> {
    await Work.run(server, (work) => adoptTicketPage(work, adoption));
    return 'done';
  },
});

export const adoptTickets = guestAdopted.listen(adoptTicketPage);
