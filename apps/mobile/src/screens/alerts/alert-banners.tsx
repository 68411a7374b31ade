import { NavigationContainerRefContext } from '@react-navigation/native';
import type { Alert } from '@urjapath/domain/alerts';
import { use, useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '@/hooks/use-adapters';
import { useMarkAlertsRead, usePushRegistration } from '@/hooks/use-alerts';
import { useProfile } from '@/hooks/use-profile';
import { useToast } from '@/hooks/use-toast';
import { useOpenTarget } from './use-open-target';
import { alertLooks, alertWords } from './words';

/** Shows pushed alerts, and opens what a tapped notification is about. */
export function AlertBanners() {
  const { push, notifications } = useAdapters();
  const container = use(NavigationContainerRefContext);
  const wanted = useProfile().data?.notifications;
  const toast = useToast();
  const open = useOpenTarget();
  const { run: markRead } = useMarkAlertsRead();
  usePushRegistration();

  function openAlert(alert: Alert) {
    void markRead([alert]);
    open(alert);
  }

  const onAlert = useEffectEvent((alert: Alert) => {
    if (wanted?.[alert.type] === false) return;
    const { id, purchaseId, stationId, ticketId, jobId, fleetId, tripId } = alert;
    const { title, body } = alertWords(alert);
    if (AppState.currentState !== 'active') {
      void notifications.show({
        id,
        title,
        body,
        target: { purchaseId, stationId, ticketId, jobId, fleetId, tripId },
      });
      return;
    }
    // The screen of that very order or ticket already shows the news.
    const shown: unknown[] = Object.values(container?.getCurrentRoute()?.params ?? {});
    const subject = ticketId ?? jobId ?? purchaseId;
    if (subject && shown.includes(subject)) return;
    if (tripId && container?.getCurrentRoute()?.name === 'TripPlan') return;
    toast({
      title,
      message: body,
      tone: alertLooks[alert.type].tone,
      onPress: () => openAlert(alert),
    });
  });
  const onTap = useEffectEvent(open);

  useEffect(() => push?.onMessage((alert) => onAlert(alert)), [push]);
  useEffect(() => notifications.onTap((target) => onTap(target)), [notifications]);
  return null;
}
