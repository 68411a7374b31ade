import { MINUTE } from '@urjapath/domain/time';

/** Saves `content` through the browser's downloads. A string is written as UTF-8. */
export function downloadFile(fileName: string, content: BlobPart, mimeType: string): void {
  const url = URL.createObjectURL(new Blob([content], { type: mimeType }));
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
  // Safari reads the blob after `click` has returned.
  setTimeout(() => URL.revokeObjectURL(url), MINUTE);
}
