import { DAY, HOUR } from '../time';

export const supportPolicy = {
  maxMessageLength: 2000,
  /** A thread is one document. At three bytes a letter, this many stay well under its 1 MiB. */
  maxMessages: 100,
  maxPhotosPerTicket: 12,
  ticketsPerCaller: { count: 10, per: DAY },
  repliesPerCaller: { count: 30, per: HOUR },
  /** A guest can make up a new secret at will, so their network address is counted too. */
  guestTicketsPerAddress: { count: 60, per: HOUR },
} as const;

export const photoPolicy = {
  /** In one message or one battery care request. */
  maxCount: 3,
  maxBytes: 300 * 1024,
  /** Pixels along the longer side. */
  maxSide: 1280,
  /** A larger file is refused before the phone tries to decode it. */
  maxPickedBytes: 25 * 1024 * 1024,
} as const;
