import { SECOND } from '@urjapath/domain/time';
import { useEffect, useRef, useState } from 'react';
import { buzz } from '@/utils/haptics';

/** Time to point the phone elsewhere, before the code that was just dealt with counts again. */
const SAME_CODE_REST = 2 * SECOND;

export type CodeSource = 'camera' | 'typed' | 'nfc';
export type CodeHandler = (code: string, source: CodeSource) => unknown;

/**
 * A camera reports a code many times a second. This lets one report through, and the next only
 * once `onCode` has finished and the scanner is no longer paused.
 */
export function useScanGate(onCode: CodeHandler, paused: boolean) {
  // A ref, because several reports can arrive before the next render.
  const gate = useRef({ shut: false, code: '', restsUntil: 0 });
  const [turn, setTurn] = useState({ working: false });

  useEffect(() => {
    if (turn.working || paused) return;
    gate.current = { ...gate.current, shut: false, restsUntil: Date.now() + SAME_CODE_REST };
  }, [turn, paused]);

  async function report(code: string, source: CodeSource) {
    const last = gate.current;
    const resting = source === 'camera' && code === last.code && Date.now() < last.restsUntil;
    if (last.shut || paused || resting || code === '') return;
    gate.current = { ...last, shut: true, code };
    if (source !== 'typed') buzz('success');
    setTurn({ working: true });
    try {
      await onCode(code, source);
    } finally {
      setTurn({ working: false });
    }
  }

  return { report, working: turn.working };
}
