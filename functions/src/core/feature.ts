import type { ProductName } from '@urjapath/domain/purchases';
import type { Product } from '../purchases/product';
import type { Handlers } from './call';
import type { Deadline } from './deadlines';
import type { Job } from './jobs';
import type { TaskRunner } from './outbox';
import type { Work } from './work';

interface Listener {
  topic: string;
  hear(work: Work, event: never): Promise<void> | void;
}

/** Something that happens in one subject and matters to others, which it then need not import. */
export interface Topic<Event> {
  name: string;
  listen(hear: (work: Work, event: Event) => Promise<void> | void): Listener;
}

export function topic<Event>(name: string): Topic<Event> {
  return { name, listen: (hear) => ({ topic: name, hear }) };
}

export interface Registry {
  handlers: Partial<Handlers>;
  products: Partial<Record<ProductName, Product>>;
  deadlines: Deadline[];
  tasks: TaskRunner[];
  jobs: Job[];
  listeners: Listener[];
}

/** What one subject adds to the server. */
export type Feature = Partial<Registry>;

export function combine(features: Feature[]): Registry {
  return {
    handlers: Object.assign({}, ...features.map((feature) => feature.handlers)),
    products: Object.assign({}, ...features.map((feature) => feature.products)),
    deadlines: features.flatMap((feature) => feature.deadlines ?? []),
    tasks: features.flatMap((feature) => feature.tasks ?? []),
    jobs: features.flatMap((feature) => feature.jobs ?? []),
    listeners: features.flatMap((feature) => feature.listeners ?? []),
  };
}
