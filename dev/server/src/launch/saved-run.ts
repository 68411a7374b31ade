import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import type { HubState } from '../hub';
import { inRepository } from './paths';

interface Saved {
  clockLead: number;
  hub: HubState;
}

/** Exists from the start of a run until its data is saved. */
const getMarkerFile = (base: number) => inRepository('.dev', String(base), 'running');

export const hasUnfinishedRun = (base: number) => existsSync(getMarkerFile(base));

function formatModifiedTime(path: string): string {
  return statSync(path).mtime.toLocaleString('en-IN', { dateStyle: 'medium', timeStyle: 'medium' });
}

/** A stack's data between runs. It holds addresses, so each base port has a folder of its own. */
export function savedRun(base: number, { fresh }: { fresh: boolean }) {
  const folder = inRepository('.dev', String(base));
  const last = join(folder, 'data');
  const next = join(folder, 'saving');
  const clockFile = join(folder, 'clock');
  const markerFile = getMarkerFile(base);
  rmSync(fresh ? folder : next, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  function read(): Saved | null {
    if (!existsSync(last)) return null;
    try {
      return JSON.parse(readFileSync(join(last, 'hub.json'), 'utf8')) as Saved;
    } catch {
      throw new Error(`The data in ${last} is damaged. Start again: npm run dev -- --fresh`);
    }
  }

  const saved = read();

  function describeLoss(): string {
    const startingPoint = saved
      ? `the data saved on ${formatModifiedTime(join(last, 'hub.json'))}`
      : 'a new sample world';
    return (
      `The run that started on ${formatModifiedTime(markerFile)} ended without saving. ` +
      'Its changes to documents, accounts, stand-ins and the clock are lost. ' +
      `This run starts from ${startingPoint}.`
    );
  }

  return {
    saved,
    lossNotice: hasUnfinishedRun(base) ? describeLoss() : null,
    clockFile,
    importFrom: saved ? last : undefined,
    exportTo: next,

    markStarted: () => writeFileSync(markerFile, ''),

    shareClock(lead: number): void {
      // Renaming is atomic, so no function reads half of a number.
      writeFileSync(`${clockFile}.next`, String(lead));
      renameSync(`${clockFile}.next`, clockFile);
    },

    /** Keeps the emulators' export and the hub's state together, or else neither. */
    keep(state: Saved): void {
      if (!existsSync(next))
        throw new Error('The emulators saved nothing, so this run is not kept.');
      writeFileSync(join(next, 'hub.json'), JSON.stringify(state));
      rmSync(last, { recursive: true, force: true });
      renameSync(next, last);
      rmSync(markerFile);
    },
  };
}
