import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { inRepository } from '@urjapath/dev-server/launch/paths';
import type { Access, Role } from '@urjapath/domain/access';
import { setLogLevel } from 'firebase/firestore';
import { findUncoveredRuleLines } from './emulator-reports';
import { newProjectId } from './project';

/** Clients of firestore.rules, on a project of their own or on a test world's. */
export async function startRules(projectId = newProjectId()) {
  // The SDK logs every denial, and these tests provoke many.
  setLogLevel('silent');
  const rules = await readFile(inRepository('firestore.rules'), 'utf8');
  const environment = await initializeTestEnvironment({ projectId, firestore: { rules } });

  /** Writes documents by path, as the server would. */
  function seed(documents: Record<string, object>): Promise<void> {
    return environment.withSecurityRulesDisabled(async (context) => {
      const db = context.firestore();
      await Promise.all(Object.entries(documents).map(([path, data]) => db.doc(path).set(data)));
    });
  }

  function user(userId: string, claims: Record<string, unknown> = {}) {
    return environment.authenticatedContext(userId, claims).firestore();
  }

  return {
    seed,
    user,
    guest: () => environment.unauthenticatedContext().firestore(),
    /** A user with the role's claim and an access document. `fields` can set the two at odds. */
    async staff(userId: string, role: Role, fields: Partial<Access> = {}) {
      const blank = { operatorId: null, stationIds: [], hubId: null, erased: false };
      const access: Access = { id: userId, roles: [role], ...blank, ...fields };
      await seed({ [`access/${userId}`]: access });
      return user(userId, { roles: [role] });
    },
    findUncoveredLines: () => findUncoveredRuleLines(projectId),
    async close(): Promise<void> {
      await environment.clearFirestore();
      await environment.cleanup();
    },
  };
}

export type Rules = Awaited<ReturnType<typeof startRules>>;

/** Resolves to false if the rules deny `request`. Any other error is rethrown. */
export async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return false;
    throw error;
  }
}
