import type { Server } from '../core/server';

/** Adds how each staff member signs in. It is looked up, so that no record holds a copy. */
export async function attachLogins<Row>(
  { auth }: Server,
  rows: Row[],
  getUserId: (row: Row) => string,
): Promise<(Row & { logins: string[] })[]> {
  const { users } = await auth.getUsers([...new Set(rows.map(getUserId))].map((uid) => ({ uid })));
  return rows.map((row) => {
    const user = users.find(({ uid }) => uid === getUserId(row));
    return {
      ...row,
      logins: [user?.email, user?.phoneNumber].filter((login) => login !== undefined),
    };
  });
}
