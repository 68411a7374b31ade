import { MINUTE } from '@urjapath/domain/time';
import type { Feature } from '../core/feature';
import { settleCovers } from './covers';

export const stationLists: Feature = {
  jobs: [{ name: 'lists', every: MINUTE, run: settleCovers }],
};
