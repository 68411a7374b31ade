import { DAY, HOUR, MINUTE, SECOND } from '../time';

export const networkPolicy = {
  /** A driver may be waiting on a command, but not on a page of a list. */
  callTimeout: 10 * SECOND,
  pageTimeout: 30 * SECOND,
  pullBeforeStopTimeout: 5 * SECOND,
  /** The network calls us back before it answers. */
  handshakeTimeout: 30 * SECOND,
  maxReplyBytes: 32 * 1024 * 1024,
  maxPushBytes: 2 * 1024 * 1024,
  maxNesting: 24,
  /** A session, CDR or booking is kept as its JSON, which must fit a document. */
  maxStoredBytes: 800 * 1024,
  /** Counted by each function instance. A large network pushes from a few addresses. */
  pushesPerAddress: { count: 30_000, per: MINUTE },
  /** How long an instance caches the network of a token that pushes sessions. */
  authCacheDuration: 5 * MINUTE,
  /** Each instance records a network's refused pushes at most this often. */
  refusedPushWriteInterval: MINUTE,
  refusedPushShownFor: HOUR,
  pageSize: 200,
  maxPages: 10_000,
  /** How far to page for one session, CDR or booking location. */
  maxSearchPages: 25,
  /** How long sessions that fall due together may share one fetch of a network's list. */
  sharedListingMaxAge: 30 * SECOND,
  catchUpEvery: 5 * MINUTE,
  /** What one network gets of each catch-up, before it must wait for the next. */
  catchUpTurn: 45 * SECOND,
  /** Time windows start this much early, since a network's clock may differ from ours. */
  windowOverlap: 5 * MINUTE,
  /** How long an undelivered stop is sent again. */
  stopRetryFor: DAY,
  maxCdrsPerCharge: 50,
  /** A network that has failed for this long shows in the back office. */
  attentionAfter: 15 * MINUTE,
} as const;
