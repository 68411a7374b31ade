import { splitIntoChunks } from '@urjapath/domain/groups';
import type { Collection, Stored } from '@urjapath/functions/core/collection';
import type { Firestore } from 'firebase-admin/firestore';

const BATCH_SIZE = 500;

/** Documents that are built in memory and written in bulk, since a transaction each would take minutes. */
export class DocumentSet {
  private readonly byCollection = new Map<string, Map<string, Stored>>();

  put<Doc extends Stored>({ path }: Collection<Doc>, document: NoInfer<Doc>): Doc {
    const documents = this.byCollection.get(path) ?? new Map<string, Stored>();
    this.byCollection.set(path, documents.set(document.id, document));
    return document;
  }

  list<Doc extends Stored>({ path }: Collection<Doc>): Doc[] {
    return [...(this.byCollection.get(path)?.values() ?? [])] as Doc[];
  }

  async write(db: Firestore): Promise<void> {
    const commits = [...this.byCollection].flatMap(([path, documents]) =>
      splitIntoChunks(BATCH_SIZE, [...documents.values()]).map((chunk) => {
        const batch = db.batch();
        for (const document of chunk) batch.set(db.doc(`${path}/${document.id}`), document);
        return batch.commit();
      }),
    );
    await Promise.all(commits);
  }
}
