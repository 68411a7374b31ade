import { loopback } from '@urjapath/dev-server/hub/remote';

/** In the format of firestore.indexes.json. */
export interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: { fieldPath: string; order?: string; arrayConfig?: string }[];
}

interface RuleExpression {
  sourcePosition: { line: number };
  /** `value` is empty where evaluation short-circuited, and has the key `undefined` on an error. */
  values?: { value: { boolValue?: boolean } }[];
  children?: RuleExpression[];
}

async function getReport<Report>(projectId: string, name: string): Promise<Report> {
  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:${name}`;
  const { status, data } = await loopback.get<Report>(url);
  if (status !== 200) throw new Error(`GET ${url} returned status ${status}`);
  return data;
}

/** The indexes behind the project's multi-field and collection group queries so far. */
export async function getIndexUsage(projectId: string): Promise<Index[]> {
  const { reports = [] } = await getReport<{ reports?: { index: Index & { name: string } }[] }>(
    projectId,
    `indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  return reports.map(({ index: { name, queryScope, fields } }) => ({
    collectionGroup: /collectionGroups\/([^/]+)/.exec(name)?.[1] ?? '',
    queryScope,
    fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

function flattenExpression(expression: RuleExpression): RuleExpression[] {
  return [expression, ...(expression.children ?? []).flatMap(flattenExpression)];
}

function getResults({ values = [] }: RuleExpression) {
  return values
    .map(({ value }) => value)
    .filter((value) => Object.keys(value).some((key) => key !== 'undefined'));
}

/** The lines of firestore.rules with an unevaluated expression, or a rule that was always false. */
export async function findUncoveredRuleLines(projectId: string): Promise<number[]> {
  const { report } = await getReport<{ report: RuleExpression[] }>(projectId, 'ruleCoverage');
  const uncovered = [
    ...report
      .flatMap(flattenExpression)
      .filter((expression) => getResults(expression).length === 0),
    ...report.filter((rule) => getResults(rule).every(({ boolValue }) => boolValue === false)),
  ];
  return [...new Set(uncovered.map(({ sourcePosition }) => sourcePosition.line))];
}
