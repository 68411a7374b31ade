import type { Alert, AlertText } from '@urjapath/domain/alerts';
import type { AlertCode } from '@urjapath/domain/message-codes';
import type { ParseKeys, TFunction } from 'i18next';
import { fillSentence } from './sentences';

/** For the alerts that name a refund which can be ₹0, as a fleet's driver's always is. */
const keysWithoutRefund: Partial<Record<AlertCode, ParseKeys>> = {
  booking_failed: 'alertsWithoutRefund.booking_failed',
  booking_no_show: 'alertsWithoutRefund.booking_no_show',
  booking_fee_waived: 'alertsWithoutRefund.booking_fee_waived',
  session_completed: 'alertsWithoutRefund.session_completed',
  session_failed: 'alertsWithoutRefund.session_failed',
  mobility_cancelled: 'alertsWithoutRefund.mobility_cancelled',
  mobility_failed: 'alertsWithoutRefund.mobility_failed',
  mobility_no_crew: 'alertsWithoutRefund.mobility_no_crew',
  ride_completed: 'alertsWithoutRefund.ride_completed',
  mobility_completed: 'alertsWithoutRefund.mobility_completed',
};

/** The keys are typed, so a code compiles only once it has both a title and a sentence. */
export function getAlertText(t: TFunction, { type, code, values }: Alert): AlertText {
  const isRefundZero = (values.refundPaise ?? values.refundedPaise) === 0;
  const keyWithoutRefund = isRefundZero ? keysWithoutRefund[code] : undefined;
  const titleKey: ParseKeys = `alertTitles.${code}`;
  const bodyKey: ParseKeys = keyWithoutRefund ?? `alerts.${code}`;
  // A newer server may send a code that an installed app has no strings for.
  return {
    title: fillSentence(t, titleKey) || t(`inbox.types.${type}`),
    body: fillSentence(t, bodyKey, values) || t('inbox.unknown'),
  };
}
