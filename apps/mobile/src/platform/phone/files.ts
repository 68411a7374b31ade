import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Files } from '@/adapters/device';

const A4_POINTS = { width: 595, height: 842 };

/** An invoice's number, which names its file, has slashes in it. */
function emptyPlace(name: string): File {
  const file = new File(Paths.cache, name.replace(/[^\w.-]+/g, '-'));
  if (file.exists) file.delete();
  return file;
}

async function share(name: string, mimeType: string, content: string, encoding: 'utf8' | 'base64') {
  const file = emptyPlace(name);
  file.create();
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType });
}

export const files: Files = {
  shareText: ({ name, mimeType, text }) => share(name, mimeType, text, 'utf8'),
  shareImage: ({ name, base64 }) => share(name, 'image/png', base64, 'base64'),
  // No type filter: Android reports a CSV file under several types, depending on its source.
  pickFile: async () => (await File.pickFileAsync({ multipleFiles: false })).result,

  async sharePdf({ name, html }) {
    const printed = await printToFileAsync({ html, ...A4_POINTS });
    const file = emptyPlace(name);
    await new File(printed.uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
};
