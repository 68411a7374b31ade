import type { Collection, Stored } from '../core/collection';
import type { Work } from '../core/work';

/** Converts the documents of one collection to the shape that today's code expects. */
export interface MigrationStep<Doc extends Stored = Stored> {
  /** The key of the step's stored progress. Never change it after a release. */
  id: string;
  /** For a subcollection, pass `*` as the parent's id: `vehiclesOf('*')`. */
  collection: Collection<Doc>;
  /** Documents per transaction. Lower it for large documents, or if `migrate` reads many others. */
  pageSize?: number;
  /**
   * Receives the latest content of `document`, locked by `work`, and the collection that holds it.
   * It must write nothing if the document already has the new shape, because today's code creates
   * such documents while the step runs, and a rescan visits every document again.
   */
  migrate(work: Work, document: Doc, parent: Collection<Doc>): void | Promise<void>;
}
