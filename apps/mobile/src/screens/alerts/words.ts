import type { Alert, AlertType } from '@urjapath/domain/alerts';
import type { Tone } from '@urjapath/tokens';
import type { IconName } from '@/components/icon';
import { i18n, sentence } from '@/i18n';

export const alertLooks: Record<AlertType, { icon: IconName; tone: Tone }> = {
  reliability: { icon: 'warning-outline', tone: 'red' },
  booking: { icon: 'receipt-outline', tone: 'green' },
  session: { icon: 'flash-outline', tone: 'blue' },
  promo: { icon: 'gift-outline', tone: 'amber' },
};

export function alertWords({ type, code, values }: Alert) {
  return {
    title: i18n.t(`inbox.types.${type}`),
    // A newer server may send a code that this version of the app has no words for.
    body: sentence(`alerts.${code}`, values) || i18n.t('inbox.unknown'),
  };
}
