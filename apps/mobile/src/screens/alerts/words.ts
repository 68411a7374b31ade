import type { Alert, AlertType } from '@urjapath/domain/alerts';
import { getAlertText } from '@urjapath/strings';
import type { Tone } from '@urjapath/tokens';
import type { IconName } from '@/components/icon';
import { i18n } from '@/i18n';

export const alertLooks: Record<AlertType, { icon: IconName; tone: Tone }> = {
  reliability: { icon: 'warning-outline', tone: 'red' },
  booking: { icon: 'receipt-outline', tone: 'green' },
  session: { icon: 'flash-outline', tone: 'blue' },
  promo: { icon: 'gift-outline', tone: 'amber' },
};

export function alertWords(alert: Alert) {
  return getAlertText(i18n.t, alert);
}
