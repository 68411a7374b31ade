/**
 * Calls `start` after the current task, and returns a function that cancels or stops it. A phone
 * draws only when a task ends, so an effect that opened Firebase directly would delay the first frame.
 */
export function startInNextTask(start: () => () => void): () => void {
  let stop: (() => void) | undefined;
  const timer = setTimeout(() => (stop = start()), 0);
  return () => {
    clearTimeout(timer);
    stop?.();
  };
}
