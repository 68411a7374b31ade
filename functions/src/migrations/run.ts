import type { Instant } from '@urjapath/domain/time';
import { FieldPath, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { collection, type Stored } from '../core/collection';
import { describeError, type Server } from '../core/server';
import { Work } from '../core/work';
import type { MigrationStep } from './step';
import { migrationSteps } from './steps';

/** Small, because live requests wait for the locks on a page's documents. */
const DEFAULT_PAGE_SIZE = 50;

interface StepProgress extends Stored {
  /** The path of the last document of the last committed page. */
  cursor: string | null;
  completedAt: Instant | null;
}

export interface StepReport {
  id: string;
  /** `skipped` if an earlier run completed the step. */
  status: 'completed' | 'skipped';
  /** The documents that this run passed to the step, changed or not. */
  documentCount: number;
}

interface MigrationOptions {
  steps?: MigrationStep[];
  /** Discards the stored progress first, so that every step visits every document again. */
  rescan?: boolean;
}

const stepProgress = collection<StepProgress>('migrations');

async function listPage(db: Firestore, step: MigrationStep, cursor: string | null) {
  const source = step.collection.in(db);
  const query = source.path.includes('*') ? db.collectionGroup(source.id) : source;
  const page = query
    .select()
    .orderBy(FieldPath.documentId())
    .limit(step.pageSize ?? DEFAULT_PAGE_SIZE);
  const { docs } = await (cursor ? page.startAfter(db.doc(cursor)) : page).get();
  return docs.map(({ ref }) => ref);
}

/** A collection group also returns collections of the same name under other parents. */
function matchesPath(pattern: string, path: string): boolean {
  const [expected, actual] = [pattern.split('/'), path.split('/')];
  return (
    expected.length === actual.length &&
    expected.every((segment, index) => segment === '*' || segment === actual[index])
  );
}

async function migrateDocuments(work: Work, step: MigrationStep, references: DocumentReference[]) {
  const entries = await Promise.all(
    references
      .filter((reference) => matchesPath(step.collection.path, reference.parent.path))
      .map(async (reference) => {
        const parent = collection<Stored>(reference.parent.path);
        return { path: reference.path, parent, document: await work.get(parent, reference.id) };
      }),
  );
  let documentCount = 0;
  // Sequential, so that two documents can update one shared record without losing a write.
  for (const { path, parent, document } of entries) {
    if (!document) continue;
    try {
      await step.migrate(work, document, parent);
    } catch (cause) {
      const message = `Migration ${step.id} failed at ${path}: ${describeError(cause)}`;
      // Firestore reads `code` to decide whether to retry the transaction.
      throw Object.assign(new Error(message, { cause }), {
        code: (cause as { code?: unknown }).code,
      });
    }
    documentCount += 1;
  }
  return documentCount;
}

/** Commits a page together with its cursor. Returns the number of documents migrated. */
async function migratePage(server: Server, step: MigrationStep, cursor: string | null) {
  // Listed outside the transaction, where the query locks no range against new documents.
  const references = await listPage(server.db, step, cursor);
  const nextCursor = references.at(-1)?.path ?? null;
  return Work.run(server, async (work) => {
    const progress = await work.get(stepProgress, step.id);
    const isDoneByAnotherRun = progress?.completedAt || (progress?.cursor ?? null) !== cursor;
    if (isDoneByAnotherRun) return 0;
    const documentCount = await migrateDocuments(work, step, references);
    const completedAt = nextCursor ? null : work.now;
    work.put(stepProgress, { id: step.id, cursor: nextCursor, completedAt });
    return documentCount;
  });
}

async function runStep(server: Server, step: MigrationStep): Promise<StepReport> {
  const { id } = step;
  let progress = await stepProgress.read(server.db, id);
  if (progress?.completedAt) return { id, status: 'skipped', documentCount: 0 };

  server.log.info(progress ? 'Resuming a migration' : 'Starting a migration', { id });
  let documentCount = 0;
  while (!progress?.completedAt) {
    documentCount += await migratePage(server, step, progress?.cursor ?? null);
    progress = await stepProgress.read(server.db, id);
  }
  return { id, status: 'completed', documentCount };
}

/** Runs each incomplete step from its stored cursor. A failure stops the steps that follow it. */
export async function runMigrations(
  server: Server,
  { steps = migrationSteps, rescan = false }: MigrationOptions = {},
): Promise<StepReport[]> {
  const ids = steps.map(({ id }) => id);
  const duplicateId = ids.find((id, index) => ids.indexOf(id) !== index);
  if (duplicateId) throw new Error(`Two migration steps have the id ${duplicateId}`);

  if (rescan) {
    await Work.run(server, async (work) => ids.forEach((id) => work.remove(stepProgress, id)));
  }
  const reports: StepReport[] = [];
  for (const step of steps) reports.push(await runStep(server, step));
  return reports;
}
