import type { OpsCommand } from '../context';

export const commands: OpsCommand[] = [];
