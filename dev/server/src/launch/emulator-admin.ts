import { readFile } from 'node:fs/promises';
import { loopback } from '../hub/remote';
import { inRepository } from './paths';

// The emulators' own HTTP interfaces, at the addresses that `pointAtEmulators` set.

const WRITES_PER_COMMIT = 200;

async function ask(method: string, url: string, data?: unknown) {
  const reply = await loopback({ method, url, data, headers: { authorization: 'Bearer owner' } });
  if (reply.status !== 200)
    throw new Error(reply.data?.error?.message ?? `${url}: ${reply.status}`);
  return reply.data;
}

const firestore = (path: string) => `http://${process.env.FIRESTORE_EMULATOR_HOST}/${path}`;
const auth = (path: string) => `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/${path}`;
const documents = (projectId: string) => `v1/projects/${projectId}/databases/(default)/documents`;

export async function loadRules(projectId: string): Promise<void> {
  const content = await readFile(inRepository('firestore.rules'), 'utf8');
  await ask('put', firestore(`emulator/v1/projects/${projectId}:securityRules`), {
    rules: { files: [{ name: 'firestore.rules', content }] },
  });
}

export async function clearAccounts(projectId: string): Promise<void> {
  await ask('delete', auth(`emulator/v1/projects/${projectId}/accounts`));
}

export async function clearDocuments(projectId: string): Promise<void> {
  await ask('delete', firestore(`emulator/${documents(projectId)}`));
}

export async function clearProject(projectId: string): Promise<void> {
  await Promise.all([clearDocuments(projectId), clearAccounts(projectId)]);
}

/** Signs in as a client would. */
export function exchangeToken(
  projectId: string,
  customToken: string,
): Promise<{ idToken: string }> {
  return ask('post', auth('identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken'), {
    token: customToken,
    returnSecureToken: true,
    targetProjectId: projectId,
  });
}

interface WireDocument {
  name: string;
  fields: object;
  updateTime: string;
}

/** Remembers every document. The function that it returns undoes whatever has changed since. */
export async function snapshotDocuments(projectId: string): Promise<() => Promise<void>> {
  const root = firestore(documents(projectId));

  async function list(select?: object): Promise<Map<string, WireDocument>> {
    const structuredQuery = { from: [{ allDescendants: true }], select };
    const rows: { document?: WireDocument }[] = await ask('post', `${root}:runQuery`, {
      structuredQuery,
    });
    return new Map(rows.flatMap(({ document }) => (document ? [[document.name, document]] : [])));
  }

  const saved = await list();

  return async () => {
    const present = await list({ fields: [{ fieldPath: '__name__' }] });
    const writes: { delete?: string; update?: { name: string } }[] = [
      ...[...present.keys()].filter((name) => !saved.has(name)).map((name) => ({ delete: name })),
      ...[...saved.values()]
        .filter(({ name, updateTime }) => present.get(name)?.updateTime !== updateTime)
        .map(({ name, fields }) => ({ update: { name, fields } })),
    ];
    while (writes.length > 0) {
      const batch = writes.splice(0, WRITES_PER_COMMIT);
      const { writeResults } = await ask('post', `${root}:commit`, { writes: batch });
      batch.forEach(({ update }, index) => {
        const document = update && saved.get(update.name);
        if (document) document.updateTime = writeResults[index].updateTime;
      });
    }
  };
}
