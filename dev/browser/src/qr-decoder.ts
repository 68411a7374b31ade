import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** In a browser, expo-camera would fetch its decoder from a CDN. */
export async function serveQrDecoderLocally(): Promise<void> {
  // Imported as expo-camera imports it. A plain import would move it into the start-up download.
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}
