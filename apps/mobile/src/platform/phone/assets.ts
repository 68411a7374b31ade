import { File, Paths } from 'expo-file-system';
import type { Assets } from '@/adapters';

/** Reads a file that app.config.js embeds in the app's package. */
async function readJsonAsset<Content>(name: string): Promise<Content> {
  return JSON.parse(await new File(Paths.bundle, `${name}.json`).text()) as Content;
}

export const assets: Assets = {
  readLocale: readJsonAsset,
  readTownList: () => readJsonAsset('towns'),
};
