import NfcManager, { Ndef, NfcError, NfcTech, type NdefRecord } from 'react-native-nfc-manager';
import type { Nfc } from '@/adapters/device';

function textOf(record: NdefRecord): string | null {
  const payload = Uint8Array.from(record.payload);
  if (Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_URI))
    return Ndef.uri.decodePayload(payload);
  if (Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_TEXT))
    return Ndef.text.decodePayload(payload);
  return null;
}

export const nfc: Nfc = {
  isPresent: () => NfcManager.isSupported().catch(() => false),

  async read(prompt) {
    try {
      await NfcManager.start();
      if (!(await NfcManager.isEnabled())) return { status: 'off' };
      await NfcManager.requestTechnology(NfcTech.Ndef, { alertMessage: prompt });
      const tag = await NfcManager.getTag();
      const text = tag?.ndefMessage?.map(textOf).find(Boolean);
      return text ? { status: 'read', text } : { status: 'empty' };
    } catch (error) {
      return { status: error instanceof NfcError.UserCancel ? 'cancelled' : 'failed' };
    } finally {
      await nfc.cancel();
    }
  },

  cancel: () => NfcManager.cancelTechnologyRequest({ throwOnError: false }),

  async openSettings() {
    await NfcManager.goToNfcSetting();
  },
};
