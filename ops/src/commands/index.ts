import type { OpsCommand } from '../context';
import { checkFeed } from './check-feed';
import { price } from './price';
import { grantAndRevoke } from './roles';

export const commands: OpsCommand[] = [checkFeed, price, grantAndRevoke];
