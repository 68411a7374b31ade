import type { Operator } from '@urjapath/domain/flags';
import { createContext, use } from 'react';

/** In ascending order of privilege. */
export const staffRoles = ['attendant', 'operator', 'admin'] as const;
export type StaffRole = (typeof staffRoles)[number];

export type OperatorRef = Pick<Operator, 'id' | 'name'>;

interface Staff {
  userId: string;
  role: StaffRole;
  /** The staff member's employer, or an admin's operator filter. Null means all operators. */
  operator: OperatorRef | null;
  selectOperator(operator: OperatorRef | null): void;
}

export const StaffContext = createContext<Staff | null>(null);

export function useStaff(): Staff {
  const staff = use(StaffContext);
  if (!staff) throw new Error('useStaff was called outside StaffContext');
  return staff;
}

export function hasPrivilege(role: StaffRole, minimumRole: StaffRole): boolean {
  return staffRoles.indexOf(role) >= staffRoles.indexOf(minimumRole);
}
