import type { OpsCommand } from '../context';
import { price } from './price';

export const commands: OpsCommand[] = [price];
