export const roles = ['crew', 'attendant', 'operator', 'admin'] as const;
export type Role = (typeof roles)[number];

/** `access/{userId}`. It backs the role claims, which stay in a token for up to an hour. */
export interface Access {
  id: string;
  roles: Role[];
  /** The operator that an operator, attendant or crew member works for. */
  operatorId: string | null;
  /** An attendant's stations. */
  stationIds: string[];
  /** A crew member's hub. */
  hubId: string | null;
  /** Crew are on duty until they switch off. */
  offDuty?: boolean;
  /** Set when the account has been deleted, so that its last token can do nothing. */
  erased: boolean;
}

export type Scope = Pick<Access, 'roles' | 'operatorId' | 'stationIds' | 'hubId'>;

/** May edit an operator's stations, staff and orders. */
export function mayManage(scope: Scope, operatorId: string): boolean {
  return (
    scope.roles.includes('admin') ||
    (scope.roles.includes('operator') && scope.operatorId === operatorId)
  );
}

/** May redeem codes, record fills and swaps, and set availability at a station. */
export function mayServe(scope: Scope, station: { id: string; operatorId: string }): boolean {
  return (
    mayManage(scope, station.operatorId) ||
    (scope.roles.includes('attendant') && scope.stationIds.includes(station.id))
  );
}
