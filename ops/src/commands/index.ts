import type { OpsCommand } from '../context';
import { checkFeed } from './check-feed';
import { price } from './price';

export const commands: OpsCommand[] = [checkFeed, price];
