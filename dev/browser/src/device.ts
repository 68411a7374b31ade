import { importLocale } from '@urjapath/strings/import-locale';
import type { Assets, Checkout, Files, Nfc, Secrets } from '@/adapters';

/** A computer has no reader, so the app hides the option. */
export const nfc: Nfc = {
  isPresent: async () => false,
  read: async () => ({ status: 'off' }),
  cancel: async () => undefined,
  openSettings: async () => undefined,
};

export const checkout: Checkout = {
  open: async (url) => window.open(url, '_blank', 'popup,width=420,height=720') !== null,
};

export const assets: Assets = {
  readLocale: importLocale,
  readTownList: async () => (await import('@urjapath/domain/towns')).townList,
};

export const secrets: Secrets = {
  get: async (name) => localStorage.getItem(name),
  set: async (name, value) => localStorage.setItem(name, value),
};

async function download(name: string, href: string): Promise<void> {
  Object.assign(document.createElement('a'), { download: name, href }).click();
}

export const files: Files = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
      input.click();
    }),
  shareText: ({ name, mimeType, text }) =>
    download(name, URL.createObjectURL(new Blob([text], { type: mimeType }))),
  shareImage: ({ name, base64 }) => download(name, `data:image/png;base64,${base64}`),
  // A page cannot make a PDF without the print dialog, so it saves what the phone would print.
  sharePdf: ({ name, html }) =>
    files.shareText({ name: name.replace(/\.pdf$/, '.html'), mimeType: 'text/html', text: html }),
};
