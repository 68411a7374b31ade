import { readFileSync } from 'node:fs';
import { inRepository } from '@urjapath/dev-server/launch/paths';
import { getIndexUsage, type Index } from './emulator-reports';

export const indexConfig: {
  indexes: Index[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    ttl?: boolean;
    indexes: { queryScope: string; order?: string; arrayConfig?: string }[];
  }[];
} = JSON.parse(readFileSync(inRepository('firestore.indexes.json'), 'utf8'));

/**
 * The emulator reports equality-only queries too, although Firestore serves them from single-field
 * indexes. They are recognised by their last field: no query sorts by, or ranges over, these.
 */
const EQUALITY_FIELD = /^(\w+Id|state|status|source|kind|series)$/;

const getFieldKeys = ({ fields }: Index) =>
  fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);

function hasSingleFieldIndex({ collectionGroup, queryScope }: Index, field: Index['fields'][0]) {
  const override = indexConfig.fieldOverrides.find(
    (entry) => entry.collectionGroup === collectionGroup && entry.fieldPath === field.fieldPath,
  );
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some(
    (index) =>
      index.queryScope === queryScope &&
      index.order === field.order &&
      index.arrayConfig === field.arrayConfig,
  );
}

/** Firestore merges composite indexes that end in the sort field and together hold every filter. */
function hasCompositeIndexes(required: Index): boolean {
  const requiredKeys = getFieldKeys(required);
  const coveredKeys = indexConfig.indexes
    .filter(({ collectionGroup }) => collectionGroup === required.collectionGroup)
    .filter(({ queryScope }) => queryScope === required.queryScope)
    .map(getFieldKeys)
    .filter((keys) => keys.at(-1) === requiredKeys.at(-1))
    .filter((keys) => keys.every((key) => requiredKeys.includes(key)))
    .flat();
  return requiredKeys.every((key) => coveredKeys.includes(key));
}

function isDeclared(required: Index): boolean {
  const { fields } = required;
  const needsComposite = fields.length > 1 && !EQUALITY_FIELD.test(fields.at(-1)!.fieldPath);
  if (!needsComposite && fields.every((field) => hasSingleFieldIndex(required, field))) return true;
  return hasCompositeIndexes(required);
}

/** Throws if any query served for `projectId` needs an index that firestore.indexes.json lacks. */
export async function assertIndexesDeclared(projectId: string): Promise<void> {
  const missing = (await getIndexUsage(projectId)).filter((index) => !isDeclared(index));
  if (missing.length === 0) return;
  const entries = missing.map((index) => JSON.stringify(index)).join(',\n');
  throw new Error(`firestore.indexes.json lacks these indexes:\n${entries}`);
}
