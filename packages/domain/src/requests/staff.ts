import { officePolicy } from '../policy';
import { text } from '../schemas';

export const admin = ['admin'] as const;
export const managers = ['operator', 'admin'] as const;
export const allStaff = ['attendant', 'operator', 'admin'] as const;

/** Why a change was made, for the audit log. */
export const reason = text(officePolicy.maxReasonLength);
