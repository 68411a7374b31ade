import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import type { Checkout } from '@/adapters/device';

const RETURN_LINK = 'urjapath://payment';

export const checkout: Checkout = {
  async open(url) {
    try {
      if (url.startsWith('upi://')) await Linking.openURL(url);
      // A session that shares no cookies spares iOS users a question about "signing in".
      else await openAuthSessionAsync(url, RETURN_LINK, { preferEphemeralSession: true });
      return true;
    } catch {
      return false;
    }
  },
};
