import { Refusal } from '@urjapath/domain/errors';
import type { Instant } from '@urjapath/domain/time';
import {
  FieldPath,
  FieldValue,
  type PartialWithFieldValue,
  type Query,
  type SetOptions,
  type Transaction,
} from 'firebase-admin/firestore';
import type { Collection, Stored } from './collection';
import { createDocumentLoader, createReader, type ReadDocument } from './document-loader';
import type { Listener, Server } from './server';
import { inTurn } from './turns';

/** Something that happens in one subject and matters to others, which it then need not import. */
export interface Topic<Event> {
  name: string;
  listen(hear: (work: Work, event: Event) => Promise<void> | void): Listener;
}

/**
 * One Firestore transaction. Firestore wants every read before the first write; this keeps writes
 * until the end and shows them to later reads, so steps from different subjects can be combined in
 * any order. It may run more than once, so nothing in it calls the outside.
 */
export class Work {
  readonly now: Instant;
  private readonly known = new Map<string, Promise<Stored | null>>();
  private readonly changes = new Map<string, Stored | null>();
  private readonly created = new Set<string>();
  private readonly merges: [path: string, fields: object, options: SetOptions][] = [];
  private readonly followUps: (() => Promise<void>)[] = [];
  private readonly cachedReads = new Map<string, Promise<unknown>>();
  private isClosed = false;

  private readonly loadLocked = createDocumentLoader((paths) =>
    this.getOpenTransaction().getAll(...paths.map((path) => this.server.db.doc(path))),
  );
  private readonly readUnlocked: ReadDocument;

  private constructor(
    readonly server: Server,
    private readonly transaction: Transaction,
  ) {
    this.now = server.clock.now();
    this.readUnlocked = createReader(server.db);
  }

  /**
   * Runs `steps` atomically. A thrown error, a `Refusal` included, writes nothing. `turn` names
   * what rivals would fight over, such as a purchase's id: within an instance they then queue,
   * which is far quicker than aborting each other. Correctness never rests on it.
   */
  static async run<Result>(server: Server, steps: (work: Work) => Promise<Result>, turn?: string) {
    const transact = () =>
      server.db.runTransaction((transaction) => Work.attempt(server, transaction, steps));
    const { result, followUps } = await (turn ? inTurn(server.db, turn, transact) : transact());
    await Promise.all(followUps.map((followUp) => followUp()));
    return result;
  }

  /** Runs `steps` once, and hands their writes to `transaction`. The caller commits it. */
  static async attempt<Result>(
    server: Server,
    transaction: Transaction,
    steps: (work: Work) => Promise<Result>,
  ) {
    const work = new Work(server, transaction);
    try {
      const result = await steps(work);
      work.flush();
      return { result, followUps: work.followUps };
    } finally {
      work.isClosed = true;
    }
  }

  /** A document is read once per transaction, and concurrent reads share a round trip. */
  get<Doc extends Stored>(from: Collection<Doc>, id: string): Promise<Doc | null> {
    const path = `${from.path}/${id}`;
    if (!this.known.has(path)) this.known.set(path, this.loadLocked(path));
    return this.known.get(path) as Promise<Doc | null>;
  }

  /** For documents that many transactions share. It takes no lock, and ignores pending writes. */
  getUnlocked<Doc extends Stored>(from: Collection<Doc>, id: string): Promise<Doc | null> {
    return this.cacheRead(`${from.path}/${id}`, () => this.readUnlocked(from, id));
  }

  /** For a follow-up. A document that this transaction locked or wrote costs no further read. */
  readonly readCommitted: ReadDocument = (from, id) =>
    this.known.has(`${from.path}/${id}`) ? this.get(from, id) : this.readUnlocked(from, id);

  /** Calls `read` at most once per transaction for each `key`. */
  cacheRead<Result>(key: string, read: () => Promise<Result>): Promise<Result> {
    if (!this.cachedReads.has(key)) this.cachedReads.set(key, read());
    return this.cachedReads.get(key) as Promise<Result>;
  }

  async need<Doc extends Stored>(from: Collection<Doc>, id: string): Promise<Doc> {
    const doc = await this.get(from, id);
    if (!doc) throw new Refusal('not_found');
    return doc;
  }

  /** Matches what was stored when the transaction began, and returns its latest content. */
  async find<Doc extends Stored>(
    from: Collection<Doc>,
    narrow: (all: Query<Doc, Doc>) => Query<Doc, Doc>,
  ): Promise<Doc[]> {
    const { docs } = await this.getOpenTransaction().get(narrow(from.in(this.server.db)));
    for (const doc of docs) {
      if (!this.known.has(doc.ref.path)) this.known.set(doc.ref.path, Promise.resolve(doc.data()));
    }
    const latest = await Promise.all(docs.map((doc) => this.get(from, doc.id)));
    return latest.filter((doc) => doc !== null);
  }

  put<Doc extends Stored>(into: Collection<Doc>, doc: NoInfer<Doc>): Doc {
    this.change(`${into.path}/${doc.id}`, doc);
    return doc;
  }

  /** Like `put`, but the transaction fails if the document exists. It costs no read. */
  create<Doc extends Stored>(into: Collection<Doc>, doc: NoInfer<Doc>): Doc {
    this.created.add(`${into.path}/${doc.id}`);
    return this.put(into, doc);
  }

  /** Changes fields on the latest content, so a copy read earlier can undo nothing. */
  async patch<Doc extends Stored>(
    into: Collection<Doc>,
    id: string,
    fields: Partial<NoInfer<Doc>>,
  ): Promise<Doc> {
    return this.put(into, { ...(await this.need(into, id)), ...fields });
  }

  /** A write without a read, for counters and marks. Reads in this transaction do not see it. */
  merge<Doc extends Stored>(
    into: Collection<Doc>,
    id: string,
    fields: PartialWithFieldValue<NoInfer<Doc>>,
  ): void {
    this.merges.push([`${into.path}/${id}`, { ...fields, id }, { merge: true }]);
  }

  /** Like `merge`, but replaces whole entries of the map `field`. A null entry is deleted. */
  replaceEntries<Doc extends Stored, Field extends keyof Doc & string>(
    into: Collection<Doc>,
    id: string,
    field: Field,
    entries: [key: string, value: Doc[Field][keyof Doc[Field]] | null][],
  ): void {
    const values = entries.map(([key, value]) => [key, value ?? FieldValue.delete()]);
    const mergeFields = entries.map(([key]) => new FieldPath(field, key));
    this.merges.push([
      `${into.path}/${id}`,
      { [field]: Object.fromEntries(values) },
      { mergeFields },
    ]);
  }

  remove<Doc extends Stored>(from: Collection<Doc>, id: string): void {
    this.change(`${from.path}/${id}`, null);
  }

  /** Runs the topic's listeners, in this transaction. */
  async emit<Event>(topic: Topic<Event>, event: NoInfer<Event>): Promise<void> {
    for (const listener of this.server.registry.listeners) {
      if (listener.topic === topic.name) await listener.hear(this, event as never);
    }
  }

  /** Runs once the transaction has committed. Anything that must happen belongs in the outbox. */
  afterCommit(followUp: () => Promise<void>): void {
    this.followUps.push(followUp);
  }

  /** After a rollback, the SDK would begin a new transaction whose locks nothing releases. */
  private getOpenTransaction(): Transaction {
    if (this.isClosed) throw new Error('Cannot read: the transaction has ended');
    return this.transaction;
  }

  private change(path: string, doc: Stored | null): void {
    this.changes.set(path, doc);
    this.known.set(path, Promise.resolve(doc));
  }

  private flush(): void {
    const { db } = this.server;
    for (const [path, doc] of this.changes) {
      if (!doc) this.transaction.delete(db.doc(path));
      else if (this.created.has(path)) this.transaction.create(db.doc(path), doc);
      else this.transaction.set(db.doc(path), doc);
    }
    for (const [path, fields, options] of this.merges) {
      this.transaction.set(db.doc(path), fields, options);
    }
  }
}
