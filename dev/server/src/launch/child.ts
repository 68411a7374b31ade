import { spawn } from 'node:child_process';
import { createWriteStream, mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { inRepository } from './paths';

interface Program {
  name: string;
  command: [string, ...string[]];
  cwd: string;
  env?: Record<string, string>;
  /** All of its output goes here. */
  logFile: string;
  /** The line that it prints once it is serving. Without one, it is ready when it has succeeded. */
  readyWhen?: RegExp;
  onLine?(line: string): void;
}

export interface Child {
  ready: Promise<void>;
  /** Resolves with a sentence about it, once it has ended. */
  ended: Promise<string>;
  stop(): Promise<void>;
}

const SUPERVISOR = inRepository('dev/server/src/launch/supervisor.js');

/**
 * Runs a program in a process group of its own, so that we decide when Ctrl-C reaches it. Its
 * supervisor stops it when this process exits for any reason.
 */
export function startChild(program: Program): Child {
  const child = spawn(process.execPath, [SUPERVISOR, ...program.command], {
    cwd: program.cwd,
    env: { ...process.env, ...program.env },
    detached: true,
  });
  mkdirSync(dirname(program.logFile), { recursive: true });
  const log = createWriteStream(program.logFile);

  let complaint = '';
  child.once('error', (error) => (complaint = error.message));
  const ended = new Promise<string>((resolve) =>
    child.once('close', () => {
      log.end();
      resolve(`${program.name} stopped${complaint && ` (${complaint})`}. See ${program.logFile}`);
    }),
  );

  const ready = new Promise<void>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (coloured) => {
        const line = stripVTControlCharacters(coloured);
        log.write(`${line}\n`);
        if (/^\w*Error: /.test(line)) complaint = line;
        if (program.readyWhen?.test(line)) resolve();
        program.onLine?.(line);
      });
    }
    void ended.then((sentence) =>
      !program.readyWhen && child.exitCode === 0 ? resolve() : reject(new Error(sentence)),
    );
  });

  return {
    ready,
    ended,
    async stop() {
      child.stdin.destroy();
      await ended;
    },
  };
}
