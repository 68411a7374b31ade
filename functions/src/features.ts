import { charging } from './charging';
import type { Feature } from './core/feature';
import { outboxRetries } from './core/outbox';
import { purchasing } from './purchases';

export const features: Feature[] = [{ deadlines: [outboxRetries] }, purchasing, charging];
