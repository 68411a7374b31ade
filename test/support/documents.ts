import type { Firestore } from 'firebase-admin/firestore';

export function documentsIn(db: Firestore) {
  return {
    /** A document that must exist, by its path. */
    async read<Doc = any>(path: string): Promise<Doc> {
      const doc = await db.doc(path).get();
      if (!doc.exists) throw new Error(`There is no ${path}`);
      return doc.data() as Doc;
    },

    /** Every document in a collection. */
    async list<Doc = any>(path: string): Promise<Doc[]> {
      return (await db.collection(path).get()).docs.map((doc) => doc.data() as Doc);
    },
  };
}
