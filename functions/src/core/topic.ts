import type { Topic } from './work';

/** Use a topic only where a direct call would import a higher layer. */
export function topic<Event>(name: string): Topic<Event> {
  return { name, listen: (hear) => ({ topic: name, hear }) };
}
