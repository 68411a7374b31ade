/** Runs a device's `command`. `noReply` times out before it runs, and `lostReply` after. */
export function runWithReplyFaults<Result>(
  deviceName: string,
  faults: { noReply: boolean; lostReply: boolean },
  command: () => Result,
): Result {
  if (faults.noReply) throw new Error(`The ${deviceName} timed out`);
  const result = command();
  if (faults.lostReply) throw new Error(`The ${deviceName} timed out`);
  return result;
}
