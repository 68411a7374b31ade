import { MINUTE } from '@urjapath/domain/time';
import type { Feature } from '../core/feature';
import { writeTiles } from './writer';

export const mapTiles: Feature = { jobs: [{ name: 'tiles', every: MINUTE, run: writeTiles }] };
