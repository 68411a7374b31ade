import { toOutcome } from '@urjapath/api';
import { SECOND } from '@urjapath/domain/time';
import type { Failure } from '@urjapath/domain/wire';

const POLL_EVERY = 15 * SECOND;
/** How long a listener may take to connect, or to catch up, before polling starts. */
const PATIENCE = 3 * SECOND;

export interface Watcher<Data> {
  /** Only ever the server's answer, never a cache's. */
  onData(data: Data): void;
  /** Neither the listener nor the poll got an answer. Both keep trying. */
  onDrop(failure: Failure): void;
}

export interface ListenerEvents<Data> {
  answered(data: Data): void;
  /** Out of touch with the server, and reconnecting by itself. */
  lagging(): void;
  /** Over for good, as after a denial. */
  ended(): void;
}

interface Source<Data> {
  listen(events: ListenerEvents<Data>): () => void;
  read(): Promise<Data>;
}

/** Listens, and polls for as long as the listener is down. Returns a function that stops both. */
export function watch<Data>(source: Source<Data>, watcher: Watcher<Data>): () => void {
  let stopListening: (() => void) | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** The latest poll, while polling. Any other poll's answer is out of date. */
  let latest: Promise<unknown> | null = null;

  function pollIn(delay: number) {
    clearTimeout(timer);
    timer = setTimeout(() => void poll(), delay);
  }

  function stopPolling() {
    clearTimeout(timer);
    timer = undefined;
    latest = null;
  }

  async function poll() {
    pollIn(POLL_EVERY);
    const asked = toOutcome(source.read());
    latest = asked;
    const outcome = await asked;
    if (latest !== asked) return;
    if ('error' in outcome) return watcher.onDrop(outcome.error);
    if (!stopListening) listen();
    watcher.onData(outcome.result);
  }

  function listen() {
    stopListening = source.listen({
      answered(data) {
        stopPolling();
        watcher.onData(data);
      },
      lagging() {
        if (timer === undefined) pollIn(PATIENCE);
      },
      ended() {
        stopListening = null;
        if (!latest) pollIn(0);
      },
    });
  }

  pollIn(PATIENCE);
  listen();
  return () => {
    stopPolling();
    stopListening?.();
  };
}
