import type { Handlers } from './call';
import type { Registry } from './server';

/** What one subject adds to the server. */
export interface Feature extends Partial<Registry> {
  handlers?: Partial<Handlers>;
}

export function combine(features: Partial<Registry>[]): Registry {
  return {
    handlers: Object.assign({}, ...features.map((feature) => feature.handlers)),
    products: Object.assign({}, ...features.map((feature) => feature.products)),
    deadlines: features.flatMap((feature) => feature.deadlines ?? []),
    tasks: features.flatMap((feature) => feature.tasks ?? []),
    jobs: features.flatMap((feature) => feature.jobs ?? []),
    listeners: features.flatMap((feature) => feature.listeners ?? []),
  };
}
