import type { Alert, AlertType } from '@urjapath/domain/alerts';
import type { AlertCode } from '@urjapath/domain/message-codes';
import type { Tone } from '@urjapath/tokens';
import type { ParseKeys } from 'i18next';
import type { IconName } from '@/components/icon';
import { i18n, sentence } from '@/i18n';

export const alertLooks: Record<AlertType, { icon: IconName; tone: Tone }> = {
  reliability: { icon: 'warning-outline', tone: 'red' },
  booking: { icon: 'receipt-outline', tone: 'green' },
  session: { icon: 'flash-outline', tone: 'blue' },
  promo: { icon: 'gift-outline', tone: 'amber' },
};

/** For the alerts that name a refund which can be ₹0. */
const keysWithoutRefund: Partial<Record<AlertCode, ParseKeys>> = {
  session_completed: 'alertsWithoutRefund.session_completed',
  session_failed: 'alertsWithoutRefund.session_failed',
  mobility_cancelled: 'alertsWithoutRefund.mobility_cancelled',
  mobility_failed: 'alertsWithoutRefund.mobility_failed',
  mobility_no_crew: 'alertsWithoutRefund.mobility_no_crew',
  ride_completed: 'alertsWithoutRefund.ride_completed',
  mobility_completed: 'alertsWithoutRefund.mobility_completed',
};

/** The keys are typed, so a code compiles only once it has both a title and a sentence. */
export function alertWords({ type, code, values }: Alert) {
  const isRefundZero = (values.refundPaise ?? values.refundedPaise) === 0;
  const keyWithoutRefund = isRefundZero ? keysWithoutRefund[code] : undefined;
  // A newer server may send a code that this version of the app has no words for.
  return {
    title: sentence(`alertTitles.${code}`) || i18n.t(`inbox.types.${type}`),
    body: sentence(keyWithoutRefund ?? `alerts.${code}`, values) || i18n.t('inbox.unknown'),
  };
}
