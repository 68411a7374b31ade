import { openAuthSessionAsync } from 'expo-web-browser';
import { ActionSheetIOS, Linking, Platform } from 'react-native';
import type { Checkout } from '@/adapters/device';
import { i18n } from '@/i18n';
import upiApps from './upi-apps.json';

type UpiApp = (typeof upiApps)[number];

const RETURN_LINK = 'urjapath://payment';
const UPI_PAY_URL = 'upi://pay';

/** `canOpenURL` needs each scheme in LSApplicationQueriesSchemes, which app.config.js sets. */
async function findInstalledUpiApps(): Promise<UpiApp[]> {
  const isInstalled = await Promise.all(upiApps.map(({ payUrl }) => Linking.canOpenURL(payUrl)));
  return upiApps.filter((_, index) => isInstalled[index]);
}

/** Resolves with undefined if the driver cancels. */
function showUpiAppChooser(apps: UpiApp[]): Promise<UpiApp | undefined> {
  return new Promise((resolve) =>
    ActionSheetIOS.showActionSheetWithOptions(
      {
        title: i18n.t('payment.upiChooser.title'),
        options: [...apps.map(({ name }) => name), i18n.t('components.close')],
        cancelButtonIndex: apps.length,
      },
      (index) => resolve(apps[index]),
    ),
  );
}

/** iOS has no chooser of its own: it gives `upi://` to an arbitrary app that claims the scheme. */
async function openUpiAppOnIos(url: string): Promise<void> {
  const installedApps = await findInstalledUpiApps();
  if (installedApps.length === 0) return Linking.openURL(url);
  const otherApp = { name: i18n.t('payment.upiChooser.otherApp'), payUrl: UPI_PAY_URL };
  const chosenApp = await showUpiAppChooser([...installedApps, otherApp]);
  if (chosenApp) await Linking.openURL(url.replace(UPI_PAY_URL, chosenApp.payUrl));
}

function openCheckoutUrl(url: string): Promise<unknown> {
  if (/^https?:/i.test(url)) {
    // A session that shares no cookies spares iOS users a question about "signing in".
    return openAuthSessionAsync(url, RETURN_LINK, { preferEphemeralSession: true });
  }
  if (Platform.OS === 'ios' && url.startsWith(UPI_PAY_URL)) return openUpiAppOnIos(url);
  return Linking.openURL(url);
}

export const checkout: Checkout = {
  async open(url) {
    try {
      await openCheckoutUrl(url);
      return true;
    } catch {
      return false;
    }
  },
};
