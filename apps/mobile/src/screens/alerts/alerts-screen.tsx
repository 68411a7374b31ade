import type { Alert } from '@urjapath/domain/alerts';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CardList } from '@/components/card-list';
import { ItemRow } from '@/components/item-row';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { RoundControl } from '@/components/round-control';
import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';
import {
  useAlerts,
  useHasNewAlert,
  useMarkAlertsRead,
  useMarkAllAlertsRead,
} from '@/hooks/use-alerts';
import { useNow } from '@/hooks/use-now';
import { useToast } from '@/hooks/use-toast';
import { describeFailure, formatAge } from '@/i18n';
import { useOpenTarget } from './use-open-target';
import { alertLooks, alertWords } from './words';

function AlertCard({ alert, onPress }: { alert: Alert; onPress: () => void }) {
  const { t } = useTranslation();
  const now = useNow();
  const { title, body } = alertWords(alert);
  return (
    <Card onPress={onPress}>
      <ItemRow {...alertLooks[alert.type]} title={title} detail={formatAge(alert.createdAt, now)}>
        {!alert.read && <StatusPill tone="blue" label={t('inbox.new')} />}
      </ItemRow>
      <Text>{body}</Text>
    </Card>
  );
}

export function AlertsScreen() {
  const { t } = useTranslation();
  const list = useAlerts();
  const { run: markRead } = useMarkAlertsRead();
  const { run: markAllRead } = useMarkAllAlertsRead();
  const hasUnread = useHasNewAlert();
  const openTarget = useOpenTarget();
  const toast = useToast();
  const { data: alerts = [], hasMore, loadingMore, loadMore } = list;

  async function markAll() {
    const outcome = await markAllRead();
    if ('error' in outcome) toast({ tone: 'amber', message: describeFailure(outcome.error) });
  }

  function open(alert: Alert) {
    void markRead([alert]);
    openTarget(alert);
  }

  return (
    <Page
      scroll={false}
      title={t('inbox.title')}
      stale={list.stale}
      action={
        hasUnread && (
          <RoundControl
            icon="checkmark-done-outline"
            label={t('inbox.markAll')}
            onPress={markAll}
          />
        )
      }
    >
      <CardList
        data={alerts}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AlertCard alert={item} onPress={() => open(item)} />}
        ListEmptyComponent={
          <QueryView
            query={list}
            skeletons={3}
            empty={{ drawing: 'alerts', title: t('inbox.none'), message: t('inbox.empty') }}
          />
        }
        ListFooterComponent={
          hasMore || loadingMore ? (
            <Button kind="outline" label={t('inbox.more')} busy={loadingMore} onPress={loadMore} />
          ) : null
        }
      />
    </Page>
  );
}
