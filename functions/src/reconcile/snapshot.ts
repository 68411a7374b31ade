import type { Instant } from '@urjapath/domain/time';
import {
  AggregateField,
  type Firestore,
  type Query,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import type { Collection, Stored } from '../core/collection';
import type { Server } from '../core/server';

/** The database as of `readTime`. Reads take no locks and never see half of a transaction. */
export class Snapshot {
  readonly db: Firestore;
  readonly now: Instant;

  constructor(
    readonly server: Server,
    private readonly readTime: Timestamp,
  ) {
    this.db = server.db;
    this.now = server.clock.now();
  }

  async getDocument<Doc extends Stored>(from: Collection<Doc>, id: string): Promise<Doc | null> {
    const document = await this.runRead((transaction) => transaction.get(from.in(this.db).doc(id)));
    return document.data() ?? null;
  }

  async runQuery<Doc>(query: Query<Doc>): Promise<Doc[]> {
    const { docs } = await this.runRead((transaction) => transaction.get(query));
    return docs.map((document) => document.data());
  }

  async countDocuments(query: Query<Stored>): Promise<number> {
    return (await this.runRead((transaction) => transaction.get(query.count()))).data().count;
  }

  async sumField(query: Query<Stored>, field: string): Promise<number> {
    const aggregation = query.aggregate({ total: AggregateField.sum(field) });
    return (await this.runRead((transaction) => transaction.get(aggregation))).data().total;
  }

  private runRead<Result>(read: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.db.runTransaction(read, { readOnly: true, readTime: this.readTime });
  }
}
