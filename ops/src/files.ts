import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';

const MEGABYTE = 1024 * 1024;
const MAX_FILE_MB = 256;

/** npm runs scripts from the project's root, but a path means what it meant where it was typed. */
export function userPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

export async function readUserFile(file: string): Promise<Buffer> {
  const path = userPath(file);
  const found = await stat(path).catch((cause: NodeJS.ErrnoException) => {
    throw cause.code === 'ENOENT' ? new Error(`There is no file at ${path}.`, { cause }) : cause;
  });
  if (found.isDirectory()) throw new Error(`${path} is a folder, not a file.`);
  if (found.size > MAX_FILE_MB * MEGABYTE) throw new Error(`${path} is over ${MAX_FILE_MB} MB.`);
  return readFile(path);
}

export async function readJsonFile(file: string): Promise<unknown> {
  const text = new TextDecoder().decode(await readUserFile(file));
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error(`${file} is not valid JSON in UTF-8 (${String(cause)}).`, { cause });
  }
}
